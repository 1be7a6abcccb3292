import { screen } from '@testing-library/react-native';

import { respondTo } from '@/testing/fakeApi';
import { renderApp } from '@/testing/renderApp';

test('Home shows the focus of this week and the next one', async () => {
  respondTo('GET /focus-assignments', {
    items: [
      { weekStart: '2027-01-25', area: 'Grips', system: null },
      { weekStart: '2027-01-18', area: 'Frames', system: null },
      { weekStart: '2027-01-11', area: 'Breathing', system: null },
      { weekStart: '2027-01-04', area: 'Posture', system: null },
    ],
  });

  await renderApp();

  expect(await screen.findByText('Breathing')).toBeOnTheScreen();
  expect(screen.getByText('From Jan 18: Frames')).toBeOnTheScreen();
});
