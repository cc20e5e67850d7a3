import { startTransition, useRef, useState } from 'react';

/**
 * Runs the write that ends a form. `write` resolves to whether it succeeded. Calls are ignored while one is running
 * and after one has succeeded, so that a double tap writes once.
 */
export function useFinishingWrite(): [runFinalWrite: (write: () => Promise<boolean>) => void, isFinished: boolean] {
  const isLocked = useRef(false);
  const [isFinished, setIsFinished] = useState(false);

  function runFinalWrite(write: () => Promise<boolean>) {
    if (isLocked.current) return;
    isLocked.current = true;
    void write().then((isWritten) => {
      isLocked.current = isWritten;
      // The toast is painted first, and the screen closes in the background.
      startTransition(() => setIsFinished(isWritten));
    });
  }

  return [runFinalWrite, isFinished];
}
