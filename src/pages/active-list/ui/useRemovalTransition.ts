import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {durationsMs} from '../../../shared/theme';

/**
 * Keeps the rows still while a checked box or a finished swipe shows, then closes the gap. The
 * change itself is committed at once. The hold also keeps a double tap off the next row.
 */
export function useRemovalTransition<Item>(
  items: Item[],
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const [heldItems, setHeldItems] = useState<Item[] | null>(null);
  const [isClosingGap, setIsClosingGap] = useState(false);
  const latestItems = useRef(items);
  const pendingRemovalCount = useRef(0);
  useEffect(() => {
    latestItems.current = items;
  }, [items]);

  useEffect(() => {
    if (!isClosingGap) return;
    const timerId = setTimeout(() => setIsClosingGap(false), durationsMs.normal);
    return () => clearTimeout(timerId);
  }, [isClosingGap]);

  const removeAfterHold = useCallback(
    async (change: Promise<void>) => {
      pendingRemovalCount.current += 1;
      setHeldItems(currentItems => currentItems ?? latestItems.current);
      const hold = new Promise<void>(resolve => setTimeout(resolve, durationsMs.slow));
      await Promise.all([change, hold]);
      pendingRemovalCount.current -= 1;
      if (pendingRemovalCount.current > 0) return;
      listRef.current?.prepareForLayoutAnimationRender();
      setIsClosingGap(true);
      setHeldItems(null);
    },
    [listRef],
  );

  const isRemovingRow = heldItems !== null || isClosingGap;
  return {visibleItems: heldItems ?? items, isRemovingRow, removeAfterHold};
}
