import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AssetModule } from './bundledAssets';

export interface PlaybackListener {
  onProgress(positionSeconds: number): void;
  onEnd(): void;
  onError(): void;
}

export interface AudioAdapter {
  /** Plays `source` once. Returns the function that stops it and frees the player; call it after the end too. */
  playClip(source: AssetModule, listener: PlaybackListener): () => void;
}

const PROGRESS_INTERVAL_MS = 100;

export const audioAdapter: AudioAdapter = {
  playClip(source, { onProgress, onEnd, onError }) {
    const player = createAudioPlayer(source, { updateInterval: PROGRESS_INTERVAL_MS });
    let isStopped = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError();
      else if (status.didJustFinish) onEnd();
      else onProgress(status.currentTime);
    });

    setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: false, interruptionMode: 'duckOthers' })
      .then(() => {
        if (!isStopped) player.play();
      })
      .catch(() => {
        if (!isStopped) onError();
      });

    return () => {
      // A released player throws on every call.
      if (isStopped) return;
      isStopped = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    };
  },
};
