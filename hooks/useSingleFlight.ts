import { useRef, useState } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one is running, as on a double tap. */
export function useSingleFlight(action: () => Promise<unknown>): [run: () => Promise<void>, isRunning: boolean] {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
