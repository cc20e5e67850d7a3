import type { AudioAdapter, PlaybackListener } from '@/services/device/audio';

export interface FakePlayback extends PlaybackListener {
  isStopped: boolean;
}

/** Records each playback, through which a test reports progress, the end or an error. */
export function createFakeAudio(): AudioAdapter & { playbacks: FakePlayback[] } {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    playClip(_source, listener) {
      const playback = { ...listener, isStopped: false };
      playbacks.push(playback);
      return () => {
        playback.isStopped = true;
      };
    },
  };
}
