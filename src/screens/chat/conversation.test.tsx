import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';

import { buildMessage, GROUP } from '@/testing/chatFixtures';
import { respondTo } from '@/testing/fakeApi';
import { getLatestSocket, io } from '@/testing/fakeSocket';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

afterEach(() => act(() => focusManager.setFocused(true)));

async function openGroup(messages = []) {
  respondTo('GET /conversations', { items: [GROUP], nextCursor: null });
  respondTo('GET /conversations/team/messages', { items: messages, nextCursor: null });
  await renderApp();
  await pressControl('Chat', 'tab');
  await pressControl(/^Competition team/);
}

async function sendText(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

test('Home renders before the socket is created', async () => {
  await renderApp();

  expect(io).not.toHaveBeenCalled();
});

test('a link opens in the in-app browser', async () => {
  await openGroup([buildMessage(1, { body: 'Sign up: example.com/open' })]);

  fireEvent.press(screen.getByText('example.com/open'));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/open', expect.anything());
});

test('Copy puts the message on the clipboard', async () => {
  await openGroup([buildMessage(1)]);

  fireEvent(screen.getByText('Round 1'), 'longPress');
  await pressControl('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Round 1');
});

test('a message shows before the server acknowledges it', async () => {
  await openGroup();

  await sendText('On my way');

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('Retry after a timeout repeats the same message id', async () => {
  await openGroup();
  const { emitWithAck } = getLatestSocket();
  emitWithAck.mockClear().mockRejectedValueOnce(new Error('operation has timed out'));
  await sendText('On my way');

  await pressControl(/Retry/);

  expect(emitWithAck.mock.calls[1]).toEqual(emitWithAck.mock.calls[0]);
});

test('a message that arrives in the background stays unread', async () => {
  const markRead = respondTo('POST /conversations/team/read', null);
  await openGroup();
  act(() => focusManager.setFocused(false));

  getLatestSocket().emit('message:new', buildMessage(1));
  await advanceTime(1000);

  expect(screen.getByText('Round 1')).toBeOnTheScreen();
  expect(markRead).not.toHaveBeenCalled();
});
