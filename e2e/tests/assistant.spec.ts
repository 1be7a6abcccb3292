import { randomUUID } from 'node:crypto';

import { callApi, createCoach, createMember, saveLog } from '../support/api';
import { expect, test } from '../support/test';

let student;

test.beforeEach(async () => {
  const coach = await createCoach();
  student = await createMember(coach);
  await callApi(coach, 'PUT', `/videos/${randomUUID()}`, {
    title: 'Frames before hips',
    system: 'side_control',
    audience: 'gym',
    linkUrl: 'https://videos.example.com/watch/frames',
  });
});

async function openAssistant(app, { hasConsented }) {
  await saveLog(student, { struggledWith: ['side_control'] });
  await callApi(student, 'PUT', '/model-access/consent', { hasConsented });
  await app.launch(student);
  await app.waitUntilLoaded();
  await app.tapControl('Assistant', 'tab');
  await app.getField('Ask about your training').fill('Why am I stuck?');
}

test('a logged struggle leads through feedback to the coach’s video', async ({ app }) => {
  await app.launch(student);
  await app.tapControl('Log session');
  await app.tapControl('Struggled with, Side control', 'checkbox');
  await app.tapControl('Save · +10 XP');

  await app.tapControl(/Frames before hips/);

  await expect(app.getControl('Frames before hips', 'heading')).toBeVisible();
});

test('written advice arrives after consent', async ({ app }) => {
  await saveLog(student, { struggledWith: ['side_control'] });
  await app.launch(student);
  await app.tapControl('Feedback');

  await app.tapControl('Get written advice');
  await app.tapInSheet('Agree');

  await expect(app.getText('Advice written by AI')).toBeVisible();
});

test('the assistant asks for consent, then answers with the coach’s material', async ({ app }) => {
  await openAssistant(app, { hasConsented: false });

  await app.tapControl('Send');
  await app.tapInSheet('Agree');

  await expect(app.getText('From your last session')).toBeVisible();
  await expect(app.getControl(/Frames before hips/)).toBeVisible();
});

test('offline, the assistant needs a connection and keeps the question', async ({ app }) => {
  await openAssistant(app, { hasConsented: true });
  await app.setOffline(true);

  await app.tapControl('Send');

  await expect(app.getControl('Retry')).toBeVisible();
  await expect(app.getText('Assistant needs a connection.')).toBeVisible();
  await expect(app.getText('Why am I stuck?')).toBeVisible();
});

test('a failed answer can be retried', async ({ app, page }) => {
  await openAssistant(app, { hasConsented: true });
  await page.route(
    '**/assistant',
    (route) => route.fulfill({ status: 503, json: { code: 'generation_failed' } }),
    { times: 1 },
  );
  await app.tapControl('Send');
  await expect(app.getText('Couldn’t generate right now, try again.')).toBeVisible();

  await app.tapControl('Retry');

  await expect(app.getText('From your last session')).toBeVisible();
});
