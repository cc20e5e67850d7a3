import { useEffect, useState } from 'react';

import { useAdapters } from './useContainer';

/** Counts down to 0 by the clock, so that it also runs while the user is in another app. */
export function useCountdown(): [remainingSeconds: number, startCountdown: (seconds: number) => void] {
  const { getCurrentTime } = useAdapters().system;
  const [{ endMs, remainingSeconds }, setCountdown] = useState({ endMs: 0, remainingSeconds: 0 });
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const remainingMs = Math.max(0, endMs - getCurrentTime().getTime());
      setCountdown({ endMs, remainingSeconds: Math.round(remainingMs / 1000) });
    }, 1000);
    return () => clearInterval(timer);
  }, [endMs, getCurrentTime, isRunning]);

  return [
    remainingSeconds,
    (seconds) => setCountdown({ endMs: getCurrentTime().getTime() + seconds * 1000, remainingSeconds: seconds }),
  ];
}
