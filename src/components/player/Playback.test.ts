import { FakeVideoPlayer } from '@/testing/fakeExpoVideo';

import { Playback } from './Playback';
import { PlayerError } from './playbackState';

const HOUR_MS = 3_600_000;

function attachReadyPlayer(playback) {
  const player = new FakeVideoPlayer();
  playback.attachPlayer(player);
  player.setStatus('readyToPlay');
  return player;
}

async function openPlayback(startSec = 0) {
  const loadStream = jest.fn(async () => ({ url: 'https://localhost/a.m3u8', expiresInSec: 3600 }));
  const onProgress = jest.fn();
  const playback = new Playback({ loadStream, onProgress, startSec, durationSec: 7200 });
  await playback.ensureStream();
  return { playback, player: attachReadyPlayer(playback), loadStream, onProgress };
}

test('Play after the URL has expired resumes at 41:00 on a new URL', async () => {
  const { playback, player, loadStream } = await openPlayback();
  playback.play();
  player.advanceTo(2460);
  playback.pause();
  jest.advanceTimersByTime(HOUR_MS);

  playback.play();
  await jest.advanceTimersByTimeAsync(0);

  expect(loadStream).toHaveBeenCalledTimes(2);
  expect(attachReadyPlayer(playback)).toMatchObject({ currentTime: 2460, playing: true });
});

test('a URL that expires during playback is renewed without an error', async () => {
  const { playback, player } = await openPlayback();
  playback.play();
  jest.advanceTimersByTime(HOUR_MS);

  player.setStatus('error');

  expect(playback.state).toMatchObject({ error: null, isPlaying: true, isBuffering: true });
});

test('a player error on a current URL is shown', async () => {
  const { playback, player } = await openPlayback();

  player.setStatus('error');

  expect(playback.state.error).toBeInstanceOf(PlayerError);
});

test('starting one video pauses the other', async () => {
  const [first, second] = [await openPlayback(), await openPlayback()];
  first.playback.play();

  second.playback.play();

  expect([first.player.playing, second.player.playing]).toEqual([false, true]);
});

test('changing the speed does not start a paused video', async () => {
  const { playback, player } = await openPlayback();

  playback.setRate(1.5);

  expect(player.playing).toBe(false);
});

test.each([
  ['loading', true],
  ['readyToPlay', false],
])('when the player stops in status %s, isPlaying is %s', async (status, expected) => {
  const { playback, player } = await openPlayback();
  playback.play();

  player.setStatus(status);
  player.emit('playingChange', { isPlaying: false });

  expect(playback.state.isPlaying).toBe(expected);
});

test('a looped chapter restarts at its end', async () => {
  const { playback, player } = await openPlayback(70);
  playback.setLoop({ startSec: 60, endSec: 120 });
  playback.play();

  player.advanceTo(120.1);

  expect(player.currentTime).toBe(60);
});

test('seeking out of a looped chapter ends the loop', async () => {
  const { playback } = await openPlayback(70);
  playback.setLoop({ startSec: 60, endSec: 120 });

  playback.seekTo(300);

  expect(playback.state.loop).toBeNull();
});

test('a late position from the server does not undo a seek', async () => {
  const { playback, player } = await openPlayback();
  playback.seekTo(300);

  playback.setStartPosition(60);

  expect(player.currentTime).toBe(300);
});

test('closing saves the position without calling the released player', async () => {
  const { playback, player, onProgress } = await openPlayback();
  playback.play();
  player.advanceTo(4.6);
  player.pause = jest.fn();

  playback.close();

  expect(onProgress.mock.calls).toEqual([
    [{ positionSec: 4, durationSec: 7200, isPlaying: false }],
  ]);
  expect(player.pause).not.toHaveBeenCalled();
});

test('closing an untouched video saves nothing', async () => {
  const { playback, onProgress } = await openPlayback(2460);

  playback.close();

  expect(onProgress).not.toHaveBeenCalled();
});
