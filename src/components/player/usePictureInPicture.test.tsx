import { act, renderHook } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { ServicesContext } from '@/services/ServicesContext';

import { Playback } from './Playback';
import { usePictureInPicture } from './usePictureInPicture';

const services = { isPictureInPictureSupported: () => true };

function renderPlayingVideo({ os = 'android', version = 34, isFullScreen = false } = {}) {
  Object.defineProperties(Platform, { OS: { value: os }, Version: { value: version } });
  const loadStream = () => new Promise(() => undefined);
  const playback = new Playback({ loadStream, startSec: 0, durationSec: 60 });
  playback.play();
  const { result } = renderHook(() => usePictureInPicture(playback, isFullScreen), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { playback, result };
}

function setAppState(status) {
  AppState.currentState = status;
  act(() => AppState.addEventListener.mock.lastCall[1](status));
}

function renderFloatingVideo() {
  const { playback, result } = renderPlayingVideo();
  setAppState('background');
  act(() => result.current.viewProps.onPictureInPictureStart());
  return { playback, result };
}

test.each([
  ['ios', true],
  ['android', false],
])('in full screen on %s, availability is %s', (os, expected) => {
  const { result } = renderPlayingVideo({ os, isFullScreen: true });

  expect(result.current.isAvailable).toBe(expected);
});

test.each([
  [30, false],
  [31, true],
])('at API level %i, automatic start is %s', (version, expected) => {
  const { result } = renderPlayingVideo({ version });

  expect(result.current.viewProps.startsPictureInPictureAutomatically).toBe(expected);
});

test('leaving the app pauses a buffering video that cannot float', () => {
  const { playback } = renderPlayingVideo({ isFullScreen: true });

  setAppState('background');

  expect(playback.state.isPlaying).toBe(false);
});

test('a pause in the floating window keeps automatic start on', () => {
  const { playback, result } = renderFloatingVideo();

  act(() => playback.pause());

  expect(result.current.viewProps.startsPictureInPictureAutomatically).toBe(true);
});

test('closing the floating window pauses the video', () => {
  const { playback, result } = renderFloatingVideo();

  act(() => result.current.viewProps.onPictureInPictureStop());

  expect(playback.state.isPlaying).toBe(false);
});

test.each([
  [100, true],
  [60_000, false],
])('if the app becomes active %i ms after the stop event, isPlaying is %s', (delayMs, expected) => {
  const { playback, result } = renderFloatingVideo();
  act(() => result.current.viewProps.onPictureInPictureStop());

  jest.advanceTimersByTime(delayMs);
  setAppState('active');

  expect(playback.state.isPlaying).toBe(expected);
});
