// Every row of a list holds a Text, so the renders of Text show which rows were rendered.
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { sessionDraft } from '@/stores/sessionDraft';
import { buildMessage, COACH, GROUP } from '@/testing/chatFixtures';
import { respondTo } from '@/testing/fakeApi';
import { buildLog } from '@/testing/fixtures';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

const ROW_TEXT = 'Keep your elbows in';
const createdAt = '2027-01-13T22:00:00Z';

function respondWithItem(route, item) {
  respondTo(route, { items: [item], nextCursor: null });
}

/** Types two characters, and returns the content of each Text that this rendered. */
async function recordRendersWhileTyping(label) {
  await advanceTime(2000);
  Text.mockClear();
  await typeText(label, 'O');
  await typeText(label, 'Os');
  return Text.mock.calls.map(([props]) => props.children);
}

async function openChat() {
  respondWithItem('GET /conversations', GROUP);
  respondWithItem('GET /conversations/team/messages', buildMessage(1));
  await renderApp();
  await pressControl('Chat', 'tab');
}

test('typing a search re-renders no result', async () => {
  await openChat();
  await screen.findByText(GROUP.name);

  expect(await recordRendersWhileTyping('Search conversations')).not.toContain(GROUP.name);
});

test('typing a message re-renders no message', async () => {
  await openChat();
  await pressControl(/^Competition team/);
  await screen.findByText(COACH.displayName);

  expect(await recordRendersWhileTyping('Message')).not.toContain(COACH.displayName);
});

test('typing a question re-renders no answer', async () => {
  respondWithItem('GET /assistant/exchanges', {
    id: 'exchange',
    question: ROW_TEXT,
    answer: 'Yes',
    sessionCount: 1,
    materials: [],
    createdAt,
  });
  await renderApp();
  await pressControl('Assistant', 'tab');
  await screen.findByText(ROW_TEXT);

  expect(await recordRendersWhileTyping('Ask about your training')).toEqual([]);
});

test('typing a reply re-renders no post', async () => {
  const post = {
    id: 'post',
    coachId: COACH.id,
    author: COACH,
    body: 'Any tips?',
    mentions: [],
    likeCount: 0,
    isLiked: false,
    createdAt,
  };
  const content = { kind: 'post_replied', coachId: COACH.id, postId: post.id };
  respondWithItem('GET /notifications', { id: 'notification', actor: COACH, content, createdAt });
  respondTo('GET /posts/post', post);
  respondWithItem('GET /posts/post/replies', { ...post, id: 'reply', body: ROW_TEXT });
  await renderApp();
  await pressControl(/^Notifications/);
  await pressControl(/replied/);
  await screen.findByText(ROW_TEXT);

  expect(await recordRendersWhileTyping('Your reply')).toEqual([]);
});

test('typing a check-in re-renders no earlier check-in', async () => {
  respondWithItem('GET /check-ins', { id: 'check-in', mood: 4, note: ROW_TEXT, createdAt });
  await renderApp();
  await pressControl('Check-in');
  await screen.findByText(ROW_TEXT);

  expect(await recordRendersWhileTyping('Note')).not.toContain(ROW_TEXT);
});

describe('in a session with 12 rolls', () => {
  beforeEach(async () => {
    const rolls = Array(12).fill({ partner: 'Sam', result: 'draw', notes: '' });
    await renderApp();
    act(() => sessionDraft.setValue('alex', buildLog({ rolls })));
    await pressControl('Log session');
  });

  test('typing notes re-renders no roll', async () => {
    expect(await recordRendersWhileTyping('Notes')).not.toContain('Win');
  });

  test('typing notes does not re-render Home under the form', async () => {
    expect(await recordRendersWhileTyping('Notes')).not.toContain('Finish the one you started');
  });

  test('typing a partner re-renders one roll per character', async () => {
    const texts = await recordRendersWhileTyping('Partner in roll 7');

    expect(texts.filter((text) => text === 'Win')).toHaveLength(2);
  });
});
