import { screen } from '@testing-library/react-native';

import { respondTo } from '@/testing/fakeApi';
import { pressControl, renderApp } from '@/testing/renderApp';

test('a notification of an unknown kind asks for an update', async () => {
  const notification = {
    id: '1',
    content: { kind: 'new_kind' },
    createdAt: '2027-01-13T22:00:00Z',
  };
  respondTo('GET /notifications', { items: [notification], nextCursor: null });
  await renderApp();

  await pressControl(/^Notifications/);

  expect(await screen.findByText('Update Underhook to see this notification')).toBeOnTheScreen();
});
