import { useFonts } from 'expo-font';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { OverlayScope } from '@/components/common/OverlayScope';
import { AdaptersContext, ContainerContext } from '@/hooks/useContainer';
import { useSetting } from '@/hooks/useSettings';
import type { Adapters } from '@/services/device/adapters';
import type { Container } from '@/stores/container';
import { startApp } from '@/stores/startApp';
import { FONT_ASSETS } from '@/theme/fonts';

import { Appearance } from './Appearance';
import { ErrorScreen } from './ErrorScreen';

function StoredAppearance({ children }: { children: ReactNode }) {
  return (
    <Appearance theme={useSetting('theme')} language={useSetting('language')}>
      {children}
    </Appearance>
  );
}

function Startup({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [container, setContainer] = useState<Container | 'failed' | null>(null);

  const openApp = useCallback(() => {
    startApp(adapters).then(setContainer, (error: unknown) => {
      console.error('Start-up failed.', error);
      setContainer('failed');
    });
  }, [adapters]);
  useEffect(openApp, [openApp]);

  const isReady = container !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) adapters.system.hideSplashScreen();
  }, [adapters, isReady]);

  if (!isReady) return null;
  if (container === 'failed') {
    return (
      <Appearance theme="system" language="system">
        <ErrorScreen kind="startup" onRetry={openApp} />
      </Appearance>
    );
  }
  return (
    <ContainerContext value={container}>
      <StoredAppearance>
        <OverlayScope>{children}</OverlayScope>
      </StoredAppearance>
    </ContainerContext>
  );
}

/** Starts the app on `adapters`, and renders `children` once the fonts and the stored data are loaded. */
export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  return (
    <AdaptersContext value={adapters}>
      <Startup adapters={adapters}>{children}</Startup>
    </AdaptersContext>
  );
}
