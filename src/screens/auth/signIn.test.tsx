import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { ApiRefusal, NETWORK_ERROR, respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

import { extractSignInCode } from './signInCode';

async function requestCode(response = '') {
  respondTo('POST /auth/request', response);
  await renderApp({ me: null });
  await typeText('E-mail address', 'alex@example.com');
  await pressControl('Send code');
}

test.each([
  ['004', '004'],
  [' 004 217 ', '004217'],
  ['12004217', '004217'],
  ['００４２１７', '004217'],
  ['Your sign-in code 004217 Enter it within 10 minutes.', '004217'],
])('the text "%s" holds the code %s', (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});

test('an unreachable server offers Try again', async () => {
  await requestCode(NETWORK_ERROR);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a failed verification stores no auth session', async () => {
  respondTo('POST /auth/verify', NETWORK_ERROR);
  await requestCode();

  await typeText('Six-digit code', '004217');

  expect(await AsyncStorage.getItem('authSession')).toBeNull();
});

test.each([
  ['sign_in_code_expired', /^This code has expired/],
  ['sign_in_code_voided', /^Too many wrong tries/],
])('the refusal %s has its own message', async (code, expected) => {
  respondTo('POST /auth/verify', new ApiRefusal(400, code));
  await requestCode();

  await typeText('Six-digit code', '004217');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [10_000, 'You can ask for a new code in 20 s'],
  [30_000, 'Send a new code'],
])('after %i ms the resend control reads "%s"', async (elapsedMs, expected) => {
  await requestCode();

  await advanceTime(elapsedMs);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
