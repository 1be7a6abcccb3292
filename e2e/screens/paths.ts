import { type CatalogScreen, tapKey, tapName } from '../support/screenCatalog';

const openPaths = tapKey('paths.title');
const openMount = [openPaths, tapName(/ Mount /)];
const openEditor = [...openMount, tapKey('common.more'), tapKey('pathEditor.edit')];
const seededCoach = { account: 'coach', needsSeedData: true } as const;

export const screens: CatalogScreen[] = [
  { name: 'Paths', account: 'student', steps: [openPaths] },
  { name: 'Paths-coach', account: 'coach', steps: [openPaths] },
  { name: 'Path', account: 'student', needsSeedData: true, steps: openMount },
  { name: 'PathEditor', ...seededCoach, steps: openEditor },
  { name: 'PathEditor-step', ...seededCoach, steps: [...openEditor, tapName(/^2 · /)] },
];
