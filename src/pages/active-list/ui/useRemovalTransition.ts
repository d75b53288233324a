import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {durationsMs} from '../../../shared/theme';

/**
 * Keeps the rows still while a checked box or a finished swipe shows, then closes the gap. The
 * change itself is committed at once. The hold also keeps a double tap off the next row.
 */
export function useRemovalTransition<Data, Item>(
  listWindow: Data,
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const [heldWindow, setHeldWindow] = useState<Data | null>(null);
  const [isClosingGap, setIsClosingGap] = useState(false);
  const latestWindow = useRef(listWindow);
  const pendingRemovalCount = useRef(0);
  useEffect(() => {
    latestWindow.current = listWindow;
  }, [listWindow]);

  useEffect(() => {
    if (!isClosingGap) return;
    const timerId = setTimeout(() => setIsClosingGap(false), durationsMs.normal);
    return () => clearTimeout(timerId);
  }, [isClosingGap]);

  const removeAfterHold = useCallback(
    async (change: Promise<void>) => {
      pendingRemovalCount.current += 1;
      setHeldWindow(currentWindow => currentWindow ?? latestWindow.current);
      const hold = new Promise<void>(resolve => setTimeout(resolve, durationsMs.slow));
      await Promise.all([change, hold]);
      pendingRemovalCount.current -= 1;
      if (pendingRemovalCount.current > 0) return;
      listRef.current?.prepareForLayoutAnimationRender();
      setIsClosingGap(true);
      setHeldWindow(null);
    },
    [listRef],
  );

  const isRemovingRow = heldWindow !== null || isClosingGap;
  return {visibleWindow: heldWindow ?? listWindow, isRemovingRow, removeAfterHold};
}
