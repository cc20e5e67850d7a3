import { useCallback } from 'react';

import { createSettingsStore, type Settings } from '@/stores/settingsStore';

import { useAppStore } from './useContainer';
import { useRunWrite } from './useToast';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppStore(createSettingsStore, (state) => state.settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useAppStore(createSettingsStore, (state) => state.updateSettings);
  const runWrite = useRunWrite();
  return useCallback((changes) => void runWrite(() => updateSettings(changes)), [runWrite, updateSettings]);
}
