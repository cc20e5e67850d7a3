import { type ReactNode, useState } from 'react';

import { createOverlayQueue, OverlayQueueContext } from '@/hooks/useOverlayQueue';

/** The overlays within one scope are shown one at a time. The app is a scope, and so is each overlay's content. */
export function OverlayScope({ children }: { children: ReactNode }) {
  const [queue] = useState(createOverlayQueue);
  return <OverlayQueueContext value={queue}>{children}</OverlayQueueContext>;
}
