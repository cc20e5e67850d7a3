import { type ReactNode, useEffect, useState } from 'react';

import { useContainer } from '@/hooks/useContainer';
import type { Container } from '@/stores/container';
import { createRecordsStore } from '@/stores/recordsStore';
import { createSettingsStore } from '@/stores/settingsStore';

import { useDevSettings } from './devSettings';
import { createSampleHistory } from './sampleHistory';

const SAMPLE_SEED = 7;

export async function loadSampleHistory(container: Container, observationCount: number): Promise<void> {
  const history = createSampleHistory(
    observationCount,
    SAMPLE_SEED,
    new Date(),
    useDevSettings.getState().sampleYearCount,
  );
  await container.resolve(createRecordsStore).getState().saveObservations(history);
}

async function applyPresets(container: Container): Promise<void> {
  const { sampleObservationCount, skipsIntroduction } = useDevSettings.getState();
  useDevSettings.setState({ sampleObservationCount: 0, skipsIntroduction: false });
  if (sampleObservationCount > 0) await loadSampleHistory(container, sampleObservationCount);
  if (skipsIntroduction)
    await container.resolve(createSettingsStore).getState().updateSettings({ hasSeenIntroduction: true });
}

/** Stores what a browser test has preset in the development settings, and then renders `children`. */
export function DevPresets({ children }: { children: ReactNode }) {
  const container = useContainer();
  const [isApplied, setIsApplied] = useState(false);
  useEffect(() => {
    void applyPresets(container).then(() => setIsApplied(true));
  }, [container]);
  return isApplied ? children : null;
}
