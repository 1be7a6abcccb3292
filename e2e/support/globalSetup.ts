import { type Account, signIn } from './api';
import testAccounts from '../../dev/accounts.json';

/** Signs each test login in once, since an address gets five codes an hour. */
export default async function signInSeededAccounts() {
  for (const [name, { email }] of Object.entries(testAccounts)) {
    process.env[`SEEDED_ACCOUNT_${name}`] = JSON.stringify(await signIn(email));
  }
}

/** Tests share these accounts, so only the screen catalog and the benchmarks use them. */
export function getSeededAccount(name: keyof typeof testAccounts): Account {
  return JSON.parse(process.env[`SEEDED_ACCOUNT_${name}`]!);
}
