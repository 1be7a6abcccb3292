import { screen } from '@testing-library/react-native';

import { respondTo } from '@/testing/fakeApi';
import { buildMe } from '@/testing/fixtures';
import { pressControl, renderApp } from '@/testing/renderApp';

test('the summary of a day without logs says so', async () => {
  const summary = { id: 'summary', period: 'day', periodStart: '2027-01-12', sessionCount: 0 };
  respondTo('GET /summaries', { items: [summary], nextCursor: null });
  await renderApp({ me: buildMe({ id: 'camille', role: 'coach', activeView: 'gym' }) });

  await pressControl('Summaries');

  expect(await screen.findByText('No sessions logged.')).toBeOnTheScreen();
});
