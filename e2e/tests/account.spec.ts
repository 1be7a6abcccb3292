import { createCoach, createEmail, createMember, getSignInCode, signIn } from '../support/api';
import { expect, test } from '../support/test';

async function requestCode(app, email) {
  await app.getField('E-mail address').fill(email);
  await app.tapControl('Send code');
  await expect(app.getText('Check your e-mail')).toBeVisible();
}

async function openJoinGym(app) {
  await app.launch(await signIn());
  await app.getField('Your name').fill('Alex Martin');
  await app.tapControl('Continue');
}

test('a new coach signs up, creates a gym and gets its invite code', async ({ app }) => {
  const email = createEmail();
  await app.launch();

  await requestCode(app, ` ${email.toUpperCase()}`);
  await app.getField('Six-digit code').fill(await getSignInCode(email));
  await app.getField('Your name').fill('Camille Roy');
  await app.tapControl(/^Coach/, 'radio');
  await app.tapControl('Continue');
  await app.getField('Gym name').fill('Northside BJJ');
  await app.tapControl('Create gym');

  await expect(app.getText(/^[A-Z0-9]{8}$/)).toBeVisible();
});

test('a student joins with an invite code typed in lower case', async ({ app }) => {
  const coach = await createCoach();
  await openJoinGym(app);

  await app.getField('Invite code').fill(`${coach.inviteCode.toLowerCase()} `);
  await app.tapControl('Join gym');

  await expect(app.getText('Ready to roll, Alex?')).toBeVisible();
});

test('an unknown invite code is explained', async ({ app }) => {
  await openJoinGym(app);

  await app.getField('Invite code').fill('00000000');
  await app.tapControl('Join gym');

  await expect(app.getText('No gym uses this code. Check it with your coach.')).toBeVisible();
});

test('an incomplete e-mail address is explained', async ({ app }) => {
  await app.launch();

  await app.getField('E-mail address').fill('alex@example');
  await app.tapControl('Send code');

  await expect(app.getText(/^Enter a full e-mail address/)).toBeVisible();
});

test('a wrong sign-in code is explained', async ({ app }) => {
  const email = createEmail();
  await app.launch();
  await requestCode(app, email);
  const wrongCode = (await getSignInCode(email)) === '000000' ? '111111' : '000000';

  await app.getField('Six-digit code').fill(wrongCode);

  await expect(app.getText(/^That code isn’t right/)).toBeVisible();
});

test('an edited belt shows on the profile', async ({ app }) => {
  await app.launch(await createMember(await createCoach()));
  await app.tapControl('Profile');
  await app.tapControl('Edit profile');

  await app.tapControl('Purple', 'radio');
  await app.tapControl('2', 'radio');
  await app.tapControl('Save');

  await expect(app.getControl('Edit profile')).toBeVisible();
  await expect(app.getControl('Purple belt · 2 stripes', 'img')).toBeVisible();
});

test('leaving a changed profile asks first', async ({ app }) => {
  await app.launch(await createMember(await createCoach()));
  await app.tapControl('Profile');
  await app.tapControl('Edit profile');
  await app.getField('Your name').fill('Alexandra');

  await app.tapControl('Close');
  await app.tapInSheet('Keep editing');

  await expect(app.getSheet()).toBeHidden();
  await expect(app.getField('Your name')).toHaveValue('Alexandra');
});

test('a changed weekly goal shows in Progress', async ({ app }) => {
  await app.launch(await createMember(await createCoach()));
  await app.tapControl('Settings');

  await app.tapControl(/^Weekly goal/);
  await app.tapInSheet('5 sessions a week', 'radio');
  await app.tapControl('Back');
  await app.tapControl(/^Level/);

  await expect(app.getText('0 of 5 this week')).toBeVisible();
});

test('French applies at once for a coach', async ({ app }) => {
  await app.launch(await createCoach());
  await app.tapControl('Settings');

  await app.tapControl(/^Language/);
  await app.tapInSheet('Français (Canada)', 'radio');

  await expect(app.getControl('Réglages', 'heading')).toBeVisible();
});

test('the chosen view is remembered after a relaunch', async ({ app, page }) => {
  await app.launch(await createCoach());
  await app.tapControl('Student', 'radio');

  await page.reload();

  await expect(app.getText('Ready to roll, Camille?')).toBeVisible();
});
