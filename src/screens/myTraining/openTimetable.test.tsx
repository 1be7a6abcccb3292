import { screen } from '@testing-library/react-native';

import { buildClass } from '@/testing/classFixtures';
import { ApiRefusal, respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

beforeEach(async () => {
  respondTo('GET /classes', { items: [buildClass({ isPicked: true })] });
  await renderApp();
  await pressControl('Training', 'tab');
});

test('an open timetable shows a class that filled up', async () => {
  const fullClass = buildClass({ isPicked: true, capacity: 20, bookedCount: 20 });
  respondTo('GET /classes', { items: [fullClass] });

  await advanceTime(30_000);

  expect(await screen.findByText('Class is full')).toBeOnTheScreen();
});

test('a deleted class says that it is cancelled', async () => {
  respondTo('GET /classes/*', new ApiRefusal(404, 'not_found'));

  await pressControl('Fundamentals');

  expect(await screen.findByText('This class is cancelled')).toBeOnTheScreen();
});
