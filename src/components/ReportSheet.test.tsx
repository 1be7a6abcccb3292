import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage, GROUP } from '@/testing/chatFixtures';
import { respondTo } from '@/testing/fakeApi';
import { pressControl, renderApp } from '@/testing/renderApp';

async function openReportSheet() {
  respondTo('GET /conversations', { items: [GROUP], nextCursor: null });
  respondTo('GET /conversations/team/messages', { items: [buildMessage(1)], nextCursor: null });
  await renderApp();
  await pressControl('Chat', 'tab');
  await pressControl(/^Competition team/);
  fireEvent(screen.getByText('Round 1'), 'longPress');
  await pressControl(/^Report message/);
}

test.each([
  ['operator@example.com', /the people who run this service get it too/],
  [null, /no one else gets your report/],
])('the notice names the recipients when the operator address is %s', async (email, expected) => {
  respondTo('GET /operator', { name: null, email });

  await openReportSheet();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
