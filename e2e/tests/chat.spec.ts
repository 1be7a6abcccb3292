import { callApi, createCoach, createMember } from '../support/api';
import { createGroup, openMessageActions, sendMessages } from '../support/chat';
import { expect, test } from '../support/test';

async function createTeam() {
  const coach = await createCoach();
  const student = await createMember(coach);
  return { coach, student, group: await createGroup(coach, [student]) };
}

async function openGroup(app, account?) {
  await app.launch(account);
  await app.tapControl(/^Chat/, 'tab');
  await app.tapControl(/^Competition team/);
  await app.waitUntilLoaded();
}

async function sendText(app, text) {
  await app.getField('Message').fill(text);
  await app.tapControl('Send');
}

test('two people chat live in a new direct conversation', async ({ app, secondApp }) => {
  const coach = await createCoach();
  await secondApp.launch(await createMember(coach));
  await app.launch(coach);

  await app.tapControl('Chat', 'tab');
  await app.tapControl('New chat');
  await app.tapControl(/^Alex Martin/, 'checkbox');
  await app.tapControl('Message Alex');
  await sendText(app, 'Who needs a ride?');
  await secondApp.tapControl('Chat, 1 unread', 'tab');
  await secondApp.tapControl(/^Camille Roy, 1 unread, Who needs a ride\?/);
  await sendText(secondApp, 'I do, thanks!');

  await expect(app.getText('I do, thanks!')).toBeVisible();
});

test('reading a conversation clears the tab badge', async ({ app }) => {
  const { coach, student, group } = await createTeam();
  await sendMessages(coach, group.id, ['Weigh-in is at 8.']);
  await openGroup(app, student);
  await expect(app.getText('New messages')).toBeVisible();

  await app.tapControl('Back');

  await expect(app.getControl('Chat', 'tab')).toBeVisible();
});

test('a message that was not sent survives a restart, and Retry delivers it once', async ({
  app,
}) => {
  const { coach, student, group } = await createTeam();
  await openGroup(app, student);
  await app.setOffline(true);
  await sendText(app, 'Leaving the gym at 7.');
  await expect(app.getControl('Not sent · Retry')).toBeVisible();

  await app.setOffline(false);
  await openGroup(app);
  await app.tapControl('Not sent · Retry');

  await expect(app.getText(/^\d+:\d\d/)).toBeVisible();
  await expect(app.getText('Leaving the gym at 7.')).toHaveCount(1);
  expect((await callApi(coach, 'GET', `/conversations/${group.id}/messages`)).items).toHaveLength(
    1,
  );
});

test('messages missed while the socket was down appear once, in order', async ({ app, page }) => {
  const { coach, student, group } = await createTeam();
  let openSocket;
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    openSocket = socket;
    return isReachable ? socket.connectToServer() : socket.close();
  });
  await openGroup(app, student);
  await sendText(app, 'Round 1');
  await expect(app.getText(/^\d+:\d\d/)).toBeVisible();

  isReachable = false;
  await openSocket.close();
  await sendMessages(coach, group.id, ['Round 2', 'Round 3']);
  isReachable = true;

  // The list is inverted, so the newest message is first in the document.
  await expect(app.getText(/^Round \d$/)).toHaveText(['Round 3', 'Round 2', 'Round 1']);
});

test('scrolling up loads older messages', async ({ app }) => {
  const { coach, student, group } = await createTeam();
  await sendMessages(
    coach,
    group.id,
    Array.from({ length: 40 }, (_, index) => `Round ${index}`),
  );
  await openGroup(app, student);

  await app.getText('Round 10').scrollIntoViewIfNeeded();

  await expect(app.getText('Round 0')).toBeVisible();
});

test('a deleted message disappears for the other participant', async ({ app, secondApp }) => {
  const { coach, student, group } = await createTeam();
  await sendMessages(student, group.id, ['Wrong group']);
  await Promise.all([openGroup(app, student), openGroup(secondApp, coach)]);

  await openMessageActions(app, 'Wrong group');
  await app.tapInSheet('Delete');
  await expect(app.getText('Delete this message?')).toBeVisible();
  await app.tapInSheet('Delete');

  await expect(secondApp.getText('Message deleted')).toBeVisible();
});

test('a reaction appears under its message', async ({ app }) => {
  const { coach, student, group } = await createTeam();
  await sendMessages(coach, group.id, ['Gold for Priya!']);
  await openGroup(app, student);

  await openMessageActions(app, 'Gold for Priya!');
  await app.tapInSheet('Fire', 'checkbox');

  await expect(app.getControl('1 reaction')).toBeVisible();
});

test('a coach creates a group and adds a member', async ({ app }) => {
  const coach = await createCoach();
  await Promise.all(
    ['Alex Martin', 'Priya Nair', 'Sam Lee'].map((name) => createMember(coach, name)),
  );
  await app.launch(coach);

  await app.tapControl('Chat', 'tab');
  await app.tapControl('Start your first chat');
  await app.tapControl(/^Alex Martin/, 'checkbox');
  await app.tapControl(/^Priya Nair/, 'checkbox');
  await app.getField('Group name').fill('Morning crew');
  await app.tapControl('Create group');
  await app.tapControl('Chat details');
  await app.tapControl('Add members');
  await app.tapInSheet(/^Sam Lee/, 'checkbox');
  await app.tapInSheet('Add 1 person');

  await expect(app.getText('4 members')).toBeVisible();
});

test('a direct conversation opens from the member list of a group', async ({ app }) => {
  await openGroup(app, (await createTeam()).coach);

  await app.tapControl('Chat details');
  await app.tapControl(/^Alex Martin/);
  await app.tapInSheet('Message Alex');

  await expect(app.getText('Say hello')).toBeVisible();
});

test('leaving a group removes it from the list', async ({ app }) => {
  await openGroup(app, (await createTeam()).student);

  await app.tapControl('Chat details');
  await app.tapControl('Leave group');
  await app.tapInSheet('Leave group');

  await expect(app.getText('No conversations yet')).toBeVisible();
});

test('blocking a sender hides their group messages', async ({ app }) => {
  const { coach, student, group } = await createTeam();
  await sendMessages(student, group.id, ['Buy my supplements']);
  await openGroup(app, coach);

  await openMessageActions(app, 'Buy my supplements');
  await app.tapInSheet('Block Alex');
  await app.tapInSheet('Block');

  await expect(app.getText('Say hello')).toBeVisible();
});

test('a member is unblocked in Settings', async ({ app }) => {
  const { coach, student } = await createTeam();
  await callApi(coach, 'PUT', `/blocked-members/${student.userId}`);
  await app.launch(coach);

  await app.tapControl('Settings');
  await app.tapControl('Blocked members');
  await app.tapControl('Unblock Alex Martin');
  await app.tapInSheet('Unblock');

  await expect(app.getText('You haven’t blocked anyone')).toBeVisible();
});

test('the bell updates while the app is open', async ({ app, page }) => {
  const coach = await createCoach();
  const socketOpened = page.waitForEvent('websocket');
  await app.launch(coach);
  await socketOpened;
  await createMember(coach);
  await expect(app.getControl(/^Notifications.*1/)).toBeVisible();

  await createMember(coach, 'Sam Lee');

  await expect(app.getControl(/^Notifications.*2/)).toBeVisible();
});
