import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAdapters } from './useContainer';
import { useShowToast } from './useToast';

/** Plays one bundled recording at a time. It stops when the screen or the app is left, and never resumes by itself. */
export function useClipPlayer() {
  const { t } = useTranslation();
  const { audio, assets } = useAdapters();
  const showToast = useShowToast();
  const [playingKey, setPlayingKey] = useState<string | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const stopPlayback = useCallback(() => setPlayingKey(null), []);

  const reportError = useEffectEvent(() => {
    stopPlayback();
    showToast({ kind: 'error', message: t('speciesDetail.voice.playbackFailed') });
  });

  useEffect(() => {
    const source = playingKey === null ? undefined : assets.getRecording(playingKey);
    if (source === undefined) return;
    const stopClip = audio.playClip(source, {
      onProgress: setPositionSeconds,
      onEnd: stopPlayback,
      onError: () => reportError(),
    });
    const subscription = AppState.addEventListener('change', (status) => status === 'background' && stopPlayback());
    return () => {
      subscription.remove();
      stopClip();
    };
  }, [assets, audio, playingKey, stopPlayback]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function toggleClip(key: string) {
    setPositionSeconds(0);
    setPlayingKey(key === playingKey ? null : key);
  }

  return { playingKey, positionSeconds, toggleClip };
}
