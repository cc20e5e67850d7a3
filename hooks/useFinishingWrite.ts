import { useRef, useState } from 'react';

/**
 * Runs the write that ends a form. `write` resolves to whether it succeeded. Calls are ignored while one is running
 * and after one has succeeded, so that a double tap writes once.
 */
export function useFinishingWrite(): [finishWith: (write: () => Promise<boolean>) => void, isFinished: boolean] {
  const isLocked = useRef(false);
  const [isFinished, setIsFinished] = useState(false);

  function finishWith(write: () => Promise<boolean>) {
    if (isLocked.current) return;
    isLocked.current = true;
    void write().then((isWritten) => {
      isLocked.current = isWritten;
      setIsFinished(isWritten);
    });
  }

  return [finishWith, isFinished];
}
