import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildClass, OWN_BOOKING } from '@/testing/classFixtures';
import { respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

const GAME = {
  id: 'game-1',
  title: 'Shin tag',
  description: '',
  system: 'guard_retention',
  phase: 'warmup',
  roundLengthSec: 180,
  startPosition: '',
  winConditions: ['Touch a shoulder'],
};

/** Moves the clock while no JavaScript timer fires, as in a suspended app. */
async function suspendApp(durationSec: number) {
  jest.setSystemTime(Date.now() + durationSec * 1000);
  await advanceTime(200);
}

beforeEach(async () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  respondTo('GET /classes', {
    items: [buildClass({ games: [GAME], reservations: [OWN_BOOKING] })],
  });
  respondTo('GET /classes/*/games', { items: [GAME] });
  await renderApp();
  await pressControl(/Fundamentals/);
  await pressControl('Round timer');
  await pressControl('Start');
});

test('time in the background counts across a round and a rest', async () => {
  await suspendApp(220);

  expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('2:50');
});

test('paused time does not count', async () => {
  await suspendApp(30);
  await pressControl('Pause');
  await suspendApp(600);

  await pressControl('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('2:30');
});

test('the countdown continues while its screen is closed', async () => {
  await pressControl('Back');
  await suspendApp(60);

  await pressControl('Round timer');

  expect(screen.getByRole('timer')).toHaveTextContent('2:00');
});

test('the end of a round vibrates once', async () => {
  Vibration.vibrate.mockClear();

  await suspendApp(180);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
