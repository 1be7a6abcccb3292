import { createEmail } from '../support/api';
import { type CatalogScreen, fillKey, tapKey } from '../support/screenCatalog';

const fillName = fillKey('account.name', 'Alex Martin');

export const screens: CatalogScreen[] = [
  { name: 'SignIn', account: 'signedOut', steps: [] },
  {
    name: 'VerifyCode',
    account: 'signedOut',
    steps: [
      (app, t) => app.getField(t('auth.email')).fill(createEmail()),
      tapKey('auth.sendCode'),
      fillKey('auth.code', '042'),
    ],
  },
  { name: 'OnboardingProfile', account: 'newUser', steps: [fillName] },
  { name: 'JoinGym', account: 'newUser', steps: [fillName, tapKey('common.continue')] },
  {
    name: 'CreateGym',
    account: 'newUser',
    steps: [fillName, tapKey('roles.coach', 'radio'), tapKey('common.continue')],
  },
  { name: 'GymHome', account: 'coach', steps: [] },
  { name: 'Profile', account: 'student', steps: [tapKey('account.profile')] },
  {
    name: 'EditProfile',
    account: 'student',
    steps: [tapKey('account.profile'), tapKey('account.editProfile')],
  },
  { name: 'Settings', account: 'coach', steps: [tapKey('account.settings')] },
  {
    name: 'Settings-signOut',
    account: 'student',
    steps: [tapKey('account.settings'), tapKey('account.signOut')],
  },
  { name: 'Notifications', account: 'coach', steps: [tapKey('notifications.title')] },
];
