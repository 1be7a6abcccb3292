import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App, configureApp } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { clearAccountValues } from '@/stores/accountValues';
import { startAuthSession } from '@/stores/authSession';

import { API_URL, respondTo } from './fakeApi';
import { buildMe } from './fixtures';

const baseServices = { ...createDeviceServices(), secureStorage: AsyncStorage };

configureApp({ apiUrl: API_URL, services: baseServices });

beforeEach(() => onlineManager.setOnline(true));

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, signed in as `me`. Pass `me: null` to start signed out. */
export async function renderApp({ me = buildMe(), services = {} } = {}) {
  if (me) {
    respondTo('GET /me', me);
    clearAccountValues(me.id);
    await startAuthSession(AsyncStorage, { userId: me.id, token: `token-of-${me.id}` });
  }
  render(<App services={{ ...baseServices, ...services }} />);
  await screen.findByLabelText(me ? 'Settings' : 'Send code');
  await advanceTime();
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
