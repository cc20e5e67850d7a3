import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The ids of the overlays that are shown or waiting, oldest first. */
export type OverlayQueue = StoreApi<string[]>;

export function createOverlayQueue(): OverlayQueue {
  return createStore<string[]>(() => []);
}

export const OverlayQueueContext = createContext<OverlayQueue | null>(null);

/**
 * Shows overlays one at a time, because iOS drops a modal that is presented while another is open or closing. An
 * overlay may be mounted while `isMounted`, and must call `reportHidden` when its closing animation has ended.
 */
export function useOverlayQueue(isVisible: boolean): { isMounted: boolean; reportHidden(): void } {
  const queue = useContext(OverlayQueueContext);
  if (!queue) throw new Error('useOverlayQueue requires an OverlayQueueContext ancestor.');
  const id = useId();
  const isFirst = useStore(queue, (ids) => ids[0] === id);
  const [isOnScreen, setIsOnScreen] = useState(false);
  if (isVisible && isFirst && !isOnScreen) setIsOnScreen(true);
  const isQueued = isVisible || isOnScreen;

  // A layout effect also ends when a frozen tab is hidden, so that such a tab never blocks the queue.
  useLayoutEffect(() => {
    if (!isQueued) return;
    queue.setState((ids) => [...ids, id], true);
    return () => queue.setState((ids) => ids.filter((queuedId) => queuedId !== id), true);
  }, [id, isQueued, queue]);

  return { isMounted: isOnScreen, reportHidden: () => setIsOnScreen(false) };
}
