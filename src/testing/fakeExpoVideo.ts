// Replaces expo-video, whose native module Jest lacks.
import { EventEmitter } from 'node:events';

import { useMemo } from 'react';
import { View } from 'react-native';

export class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  private rate = 1;
  private readonly emitter = new EventEmitter();

  get playbackRate() {
    return this.rate;
  }

  /** Starts playback, as AVPlayer does. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.playing = true;
  }

  play() {
    this.playing = true;
  }

  replay() {
    this.currentTime = 0;
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(name: string, listener) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  emit(name: string, payload = {}) {
    this.emitter.emit(name, payload);
  }

  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  advanceTo(currentTime: number) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}

export const VideoView = View;

export function isPictureInPictureSupported() {
  return true;
}

export function useVideoPlayer(source: string | null) {
  return useMemo(() => Object.assign(new FakeVideoPlayer(), { source }), [source]);
}
