import { randomUUID } from 'node:crypto';

import { BASE_URL, TIME_ZONE } from './baseConfig';

export interface Account {
  email: string;
  userId: string;
  token: string;
}

export type Coach = Account & { inviteCode: string };

export async function callApi(
  account: Account | null,
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(`${BASE_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  return (await callApi(null, 'GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`)).code;
}

export async function signIn(email = createEmail()): Promise<Account> {
  await callApi(null, 'POST', '/auth/request', { email });
  const code = await getSignInCode(email);
  return { email, ...(await callApi(null, 'POST', '/auth/verify', { email, code })) };
}

export async function createCoach(displayName = 'Camille Roy', gymFields = {}): Promise<Coach> {
  const account = await signIn();
  const body = {
    name: 'Northside BJJ',
    timeZone: TIME_ZONE,
    displayName,
    belt: 'black',
    ...gymFields,
  };
  const { inviteCode } = await callApi(account, 'POST', '/gyms', body);
  return { ...account, inviteCode };
}

export async function createMember(
  { inviteCode }: Coach,
  displayName = 'Alex Martin',
  role = 'student',
) {
  const account = await signIn();
  const belt = role === 'student' ? 'white' : null;
  await callApi(account, 'POST', '/gyms/join', { inviteCode, role, displayName, belt });
  return account;
}

/** Returns the date `dayOffset` days from today in the time zone of the gym and the browser. */
export function getDate(dayOffset = 0) {
  const date = new Date(new Date().toLocaleDateString('sv-SE', { timeZone: TIME_ZONE }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

export function saveLog(account: Account, fields = {}) {
  const body = { date: getDate(), durationMin: 60, rolls: [], ...fields };
  return callApi(account, 'PUT', `/training-logs/${randomUUID()}`, body);
}

/** Creates a student who logged one session and then left their gym. */
export async function createFormerMember() {
  const account = await createMember(await createCoach());
  await saveLog(account);
  const { gym } = await callApi(account, 'GET', '/me');
  await callApi(account, 'DELETE', `/gyms/${gym.id}/membership`);
  return account;
}
