import { type CatalogScreen, tapKey } from '../support/screenCatalog';

const openEditGym = [tapKey('account.settings'), tapKey('gymSettings.row')];

export const screens: CatalogScreen[] = [
  { name: 'EditGym', account: 'coach', steps: openEditGym },
  { name: 'TimeZone', account: 'coach', steps: [...openEditGym, tapKey('gymSettings.timeZone')] },
  {
    name: 'Privacy',
    account: 'coach',
    steps: [tapKey('account.settings'), tapKey('privacy.title')],
  },
  { name: 'Terms', account: 'signedOut', steps: [tapKey('terms.title', 'link')] },
];
