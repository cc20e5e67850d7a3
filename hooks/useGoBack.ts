import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to the first tab when the screen was opened by a link. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
