import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorScreen } from '@/components/root/ErrorScreen';

export { RootNavigator as default } from '@/components/root/RootNavigator';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorScreen kind="render" onRetry={retry} />;
}
