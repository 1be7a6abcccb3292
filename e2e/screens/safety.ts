import { type CatalogScreen, tapKey } from '../support/screenCatalog';

const openSettings = tapKey('account.settings');
const openReports = [openSettings, tapKey('reportQueue.title')];
const openDeletion = [openSettings, tapKey('deleteAccount.title')];

export const screens: CatalogScreen[] = [
  { name: 'Reports', account: 'coach', steps: openReports },
  {
    name: 'Reports-remove',
    account: 'coach',
    needsSeedData: true,
    steps: [...openReports, tapKey('reportQueue.remove.action')],
  },
  {
    name: 'Assistant-report',
    account: 'student',
    needsSeedData: true,
    steps: [
      tapKey('tabs.assistant', 'tab'),
      tapKey('report.actions.assistant_answer'),
      tapKey('report.reasons.unsafe', 'radio'),
    ],
  },
  {
    name: 'Settings-leaveGym',
    account: 'student',
    steps: [openSettings, tapKey('leaveGym.action')],
  },
  { name: 'OnboardingProfile-returning', account: 'formerMember', steps: [] },
  { name: 'DeleteAccount', account: 'coach', steps: openDeletion },
  {
    name: 'DeleteAccount-confirm',
    account: 'parent',
    steps: [...openDeletion, tapKey('deleteAccount.action')],
  },
];
