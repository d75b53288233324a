import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {LayoutAnimation} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {durationsMs} from '../../../shared/theme';

/**
 * Keeps the rows still while a checked box or a finished swipe shows, then closes the gap. The
 * change itself is committed at once. The hold also keeps a double tap off the next row.
 */
export function useRemovalTransition<Item>(
  items: Item[],
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const isMotionReduced = useReducedMotion();
  const [heldItems, setHeldItems] = useState<Item[] | null>(null);
  const latestItems = useRef(items);
  const pendingRemovalCount = useRef(0);
  useEffect(() => {
    latestItems.current = items;
  }, [items]);

  const removeAfterHold = useCallback(
    async (change: Promise<void>) => {
      pendingRemovalCount.current += 1;
      setHeldItems(currentItems => currentItems ?? latestItems.current);
      const hold = new Promise<void>(resolve => setTimeout(resolve, durationsMs.slow));
      await Promise.all([change, hold]);
      pendingRemovalCount.current -= 1;
      if (pendingRemovalCount.current > 0) return;
      if (!isMotionReduced) {
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(
          LayoutAnimation.create(durationsMs.normal, 'easeInEaseOut', 'opacity'),
        );
      }
      setHeldItems(null);
    },
    [isMotionReduced, listRef],
  );

  return {visibleItems: heldItems ?? items, removeAfterHold};
}
