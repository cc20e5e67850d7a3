import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

/** Returns a list ref whose list scrolls to the top whenever `resetKey`, such as a search query, changes. */
export function useScrollResetRef<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [resetKey]);
  return listRef;
}
