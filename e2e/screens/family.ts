import { type CatalogScreen, tapKey, tapName } from '../support/screenCatalog';

const openChild = tapName(/^Léo/);
const openSettings = tapKey('account.settings');
const openKids = tapName(/^(Kids|Enfants)$/);
const openResources = [openKids, tapKey('parentResources.title')];

export const screens: CatalogScreen[] = [
  { name: 'Family', account: 'parent', steps: [] },
  { name: 'FamilyClasses', account: 'parent', steps: [tapKey('tabs.classes', 'tab')] },
  { name: 'Resources', account: 'parent', steps: [tapKey('tabs.resources', 'tab')] },
  { name: 'ChildDetail', account: 'parent', needsSeedData: true, steps: [openChild] },
  {
    name: 'ChildDetail-remove',
    account: 'parent',
    needsSeedData: true,
    steps: [openChild, tapKey('children.remove')],
  },
  {
    name: 'ChildClasses',
    account: 'parent',
    needsSeedData: true,
    steps: [openChild, tapKey('family.bookClass'), tapKey('classes.nextWeek')],
  },
  {
    name: 'ChildEditor',
    account: 'parent',
    steps: [tapKey('account.profile'), tapKey('children.add')],
  },
  { name: 'Settings-children', account: 'parent', steps: [openSettings] },
  { name: 'Kids', account: 'coach', steps: [openKids] },
  {
    name: 'ChildRank',
    account: 'coach',
    needsSeedData: true,
    steps: [openKids, tapName(/^Aisha/)],
  },
  {
    name: 'ChildRank-belt',
    account: 'coach',
    needsSeedData: true,
    steps: [openKids, tapName(/^Aisha/), tapKey('rank.belt')],
  },
  { name: 'ParentResources', account: 'coach', steps: openResources },
  {
    name: 'ParentResources-picker',
    account: 'coach',
    steps: [...openResources, tapKey('parentResources.choose')],
  },
];
