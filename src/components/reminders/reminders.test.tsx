import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { buildClass, OWN_BOOKING } from '@/testing/classFixtures';
import { respondTo } from '@/testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const STALE_TIME_MS = 11_000;

let scheduledTimes;

function respondWithBookingsAt(...hours) {
  const items = hours.map((hour) => buildClass({ hour, reservations: [OWN_BOOKING] }));
  respondTo('GET /classes/booked', { items });
}

async function launchApp(permission = GRANTED) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  await renderApp();
  await advanceTime(1000);
  await advanceTime();
}

/** Any navigation refetches stale queries. */
async function refetchBookings() {
  await advanceTime(STALE_TIME_MS);
  await pressControl('Settings');
}

beforeEach(() => {
  scheduledTimes = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) => {
    scheduledTimes.push(new Date(trigger.date).toTimeString().slice(0, 5));
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledTimes = [];
  });
  respondWithBookingsAt(20);
});

test('a booked class is announced an hour ahead, unless that time has passed', async () => {
  respondWithBookingsAt(18, 20);

  await launchApp();

  expect(scheduledTimes).toEqual(['19:00']);
});

test('only Android gets a notification channel', async () => {
  await launchApp();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test.each([
  ['moved', [21], ['20:00']],
  ['cancelled', [], []],
])('the reminder follows a %s class', async (_change, bookedHours, expected) => {
  await launchApp();
  respondWithBookingsAt(...bookedHours);

  await refetchBookings();

  expect(scheduledTimes).toEqual(expected);
});

test('the chosen lead time moves the reminder', async () => {
  await launchApp();
  await pressControl('Settings');

  await pressControl(/Remind me/);
  await pressControl(/15 min before/, 'radio');

  expect(scheduledTimes).toEqual(['19:45']);
});

test.each([
  [/Class reminders/, []],
  [/Log reminders/, ['19:00', '21:00']],
])('toggling %s leaves reminders at %j', async (switchName, expected) => {
  await launchApp();
  await pressControl('Settings');

  await pressControl(switchName, 'switch');

  expect(scheduledTimes).toEqual(expected);
});

test('signing out cancels the reminders', async () => {
  respondTo('POST /auth/sign-out', undefined);
  await launchApp();
  await pressControl('Settings');

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(scheduledTimes).toEqual([]);
});

test('a denied permission schedules nothing', async () => {
  await launchApp(DENIED);

  expect(scheduledTimes).toEqual([]);
});

test('Settings leads to the system settings after a denial', async () => {
  await launchApp(DENIED);
  await pressControl('Settings');

  await pressControl('Turn on');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the first booking asks for permission, then schedules', async () => {
  respondTo('GET /classes', { items: [buildClass()] });
  respondTo('POST /classes/*/reservations', buildClass({ reservations: [OWN_BOOKING] }));
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });
  await launchApp(UNDETERMINED);

  await pressControl(/^Reserve/);

  expect(scheduledTimes).toEqual(['19:00']);
});

test('Settings offers exact alarms only on Android', async () => {
  const getVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await launchApp();

  await pressControl('Settings');
  getVersion.mockRestore();

  expect(screen.queryByText('Get reminders on time') !== null).toBe(Platform.OS === 'android');
});

function tapLastReminder() {
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => handleResponse({ notification: { request } }));
}

test('a tapped reminder opens its class', async () => {
  respondTo('GET /classes/class-1', buildClass({ reservations: [OWN_BOOKING] }));
  await launchApp();

  tapLastReminder();

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});

test('a tapped reminder closes the open sheet', async () => {
  await launchApp();
  await pressControl('Settings');
  await pressControl('Sign out');
  await screen.findByText('Sign out of Underhook?');

  tapLastReminder();

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('reminders are scheduled again when the app returns to the foreground', async () => {
  await launchApp();
  act(() => focusManager.setFocused(false));
  scheduledTimes = [];

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(scheduledTimes).toEqual(['19:00']);
});
