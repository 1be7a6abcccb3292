import { type CatalogScreen, tapKey } from '../support/screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'Assistant', account: 'student', steps: [tapKey('tabs.assistant', 'tab')] },
  { name: 'Feedback', account: 'student', steps: [tapKey('feedback.title')] },
  { name: 'Focus', account: 'student', needsSeedData: true, steps: [tapKey('focus.thisWeek')] },
  {
    name: 'Settings-consent',
    account: 'coach',
    needsSeedData: true,
    steps: [tapKey('account.settings'), tapKey('consent.setting', 'switch')],
  },
];
