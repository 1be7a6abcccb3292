import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import type { StoreApi } from 'zustand';

import { resolveApiUrl } from '@/api/client';
import type { StreamResponse } from '@/api/generated';
import type { TimeRange } from '@/lib/chapters';
import { clamp } from '@/lib/numbers';
import type { ProgressReport } from '@/queries/videos';

import { createPlaybackStore, type PlaybackState, PlayerError } from './playbackState';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const REPORT_INTERVAL_MS = 10_000;
const EXPIRY_MARGIN_MS = 60_000;
const SEEK_TOLERANCE_SEC = 1;

export interface PlaybackOptions {
  loadStream: () => Promise<StreamResponse>;
  onProgress?: (report: ProgressReport) => void;
  startSec: number;
  durationSec: number;
}

let pauseActivePlayback: (() => void) | undefined;

/** The state of one viewing. It outlives the native player, which each new URL replaces. */
export class Playback {
  readonly store: StoreApi<PlaybackState>;
  private readonly options: PlaybackOptions;
  private player: VideoPlayer | null = null;
  private isPlayerReady = false;
  private isLoadingStream = false;
  private hasOwnPosition = false;
  private streamExpiresAt = 0;
  private rate = 1;
  private lastReport: { positionSec: number; isPlaying: boolean; sentAt: number };

  constructor(options: PlaybackOptions) {
    this.options = options;
    this.lastReport = { positionSec: options.startSec, isPlaying: false, sentAt: Date.now() };
    this.store = createPlaybackStore(options.startSec, options.durationSec);
  }

  get state(): PlaybackState {
    return this.store.getState();
  }

  /** Requests a new signed URL, unless the current one is still usable. */
  async ensureStream(): Promise<void> {
    if (this.isLoadingStream || (this.isStreamCurrent() && !this.state.error)) {
      return;
    }
    this.isLoadingStream = true;
    this.player = null;
    this.isPlayerReady = false;
    this.store.setState({ streamUrl: null, error: null, isBuffering: true });
    try {
      const { url, expiresInSec } = await this.options.loadStream();
      this.streamExpiresAt = Date.now() + (expiresInSec ?? Infinity) * 1000;
      this.store.setState({ streamUrl: resolveApiUrl(url) });
    } catch (error) {
      this.store.setState({ error, isPlaying: false, isBuffering: false });
    }
    this.isLoadingStream = false;
  }

  play = (): void => {
    if (this.state.hasEnded) {
      this.seekTo(0);
    }
    this.markPlaying();
    void this.ensureStream();
    this.syncPlayer();
  };

  pause = (): void => {
    this.store.setState({ isPlaying: false });
    this.player?.pause();
    this.reportProgress();
  };

  seekTo(targetSec: number): void {
    const { durationSec, loop } = this.state;
    const positionSec = clamp(targetSec, 0, durationSec || Infinity);
    const staysInLoop = loop && positionSec >= loop.startSec && positionSec < loop.endSec;
    this.hasOwnPosition = true;
    this.store.setState({ positionSec, hasStarted: true, hasEnded: false });
    this.setLoop(staysInLoop ? loop : null);
    void this.ensureStream();
    if (this.player) {
      this.player.currentTime = positionSec;
    }
  }

  /** Replaces a cached start position with the server's, until this viewing seeks or reports. */
  setStartPosition(positionSec: number): void {
    if (!this.hasOwnPosition) {
      this.store.setState({ positionSec });
      this.syncPlayer();
    }
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.syncPlayer();
  }

  setLoop(loop: TimeRange | null): void {
    this.store.setState({ loop });
  }

  setMirrored(isMirrored: boolean): void {
    this.store.setState({ isMirrored });
  }

  /** Returns the detach function, which never touches `player` because it may be released. */
  attachPlayer(player: VideoPlayer): () => void {
    this.player = player;
    this.isPlayerReady = false;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    player.preservesPitch = true;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => this.handleEnd()),
    ];
    this.syncPlayer();
    this.handleStatus(player.status);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.player = null;
    };
  }

  /** Makes the native player match the state. */
  syncPlayer(): void {
    const { player, state } = this;
    if (player && Math.abs(player.currentTime - state.positionSec) > SEEK_TOLERANCE_SEC) {
      player.currentTime = state.positionSec;
    }
    // On iOS, setting the rate of a paused player starts it.
    if (player && state.isPlaying) {
      player.playbackRate = this.rate;
      player.play();
    }
  }

  /** Ends the viewing. The native player may already be released. */
  close(): void {
    this.player = null;
    this.pause();
  }

  private isStreamCurrent(): boolean {
    return Date.now() < this.streamExpiresAt - EXPIRY_MARGIN_MS;
  }

  private markPlaying(): void {
    if (pauseActivePlayback !== this.pause) {
      pauseActivePlayback?.();
      pauseActivePlayback = this.pause;
    }
    this.store.setState({ isPlaying: true, hasStarted: true, hasEnded: false });
  }

  private handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error' && !this.isStreamCurrent()) {
      void this.ensureStream();
    } else if (status === 'error') {
      this.pause();
      this.store.setState({ error: new PlayerError('Player status is "error"') });
    } else if (status === 'readyToPlay' && this.player && !this.isPlayerReady) {
      this.isPlayerReady = true;
      const { duration } = this.player;
      const isKnown = Number.isFinite(duration) && duration > 0;
      this.store.setState({ durationSec: isKnown ? duration : this.state.durationSec });
      this.syncPlayer();
    }
    this.store.setState({ isBuffering: status === 'loading' || !this.isPlayerReady });
  }

  /** Follows the system's own controls: picture in picture, a call, unplugged headphones. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying) {
      this.markPlaying();
    } else if (this.player?.status === 'readyToPlay') {
      this.store.setState({ isPlaying: false });
      this.reportProgress();
    }
  }

  private handleTimeUpdate(positionSec: number): void {
    const { loop, isPlaying } = this.state;
    if (!this.player || !this.isPlayerReady || !isPlaying) {
      return;
    }
    if (loop && positionSec >= loop.endSec) {
      this.seekTo(loop.startSec);
    } else {
      this.store.setState({ positionSec });
    }
    if (Date.now() - this.lastReport.sentAt >= REPORT_INTERVAL_MS) {
      this.reportProgress();
    }
  }

  private handleEnd(): void {
    if (this.state.loop) {
      this.seekTo(this.state.loop.startSec);
      this.play();
    } else if (this.isPlayerReady) {
      this.store.setState({ hasEnded: true, positionSec: this.state.durationSec });
      this.pause();
    }
  }

  private reportProgress(): void {
    const { hasStarted, hasEnded, isPlaying } = this.state;
    const durationSec = Math.round(this.state.durationSec);
    const positionSec = hasEnded ? durationSec : Math.floor(this.state.positionSec);
    // Repeating an old position would overwrite a newer one from another device.
    const isRepeat = positionSec === this.lastReport.positionSec && !this.lastReport.isPlaying;
    if (hasStarted && durationSec > 0 && !isRepeat) {
      this.hasOwnPosition = true;
      this.lastReport = { positionSec, isPlaying, sentAt: Date.now() };
      this.options.onProgress?.({ positionSec, durationSec, isPlaying });
    }
  }
}
