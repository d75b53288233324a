import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListProps, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, type ReactElement, type RefObject} from 'react';
import {View} from 'react-native';
import {ScrollEdges} from '../ui';
import type {WindowItem} from './listWindow';
import type {LoadedWindow, WindowedListRef} from './useWindowQuery';

export interface WindowBinding<Row, Section, Criteria> {
  listWindow: LoadedWindow<Row, Section, Criteria>;
  listRef: RefObject<WindowedListRef<Row, Section> | null>;
  /** The `followViewport` of `useWindowQuery`. */
  onScroll: () => void;
}

type WindowedListProps<Row, Section> = WindowBinding<Row, Section, unknown> &
  Pick<
    FlashListProps<unknown>,
    'CellRendererComponent' | 'ListHeaderComponent' | 'ListFooterComponent' | 'refreshControl'
  > & {renderItem: (item: WindowItem<Row, Section>, index: number) => ReactElement};

const getItemType = (item: WindowItem<unknown, unknown> | null) => item?.type ?? 'row';

/**
 * Shows the window of `useWindowQuery`. The items before it stay in the data as nulls, because
 * FlashList stores heights by index, and loses its position when items shift and the length does not.
 */
export function WindowedList<Row, Section>({
  listWindow: {listKey, startIndex, items},
  listRef,
  onScroll,
  renderItem,
  ...listProps
}: WindowedListProps<Row, Section>) {
  const data = useMemo(
    () => [...Array<null>(startIndex).fill(null), ...items],
    [startIndex, items],
  );
  // An animation across placeholders is blank, and an offset correction would stop it early.
  const isAnimated = startIndex === 0;
  const scrollerRef = useMemo(
    () => ({current: {scrollToTop: () => listRef.current?.scrollToTop({animated: isAnimated})}}),
    [listRef, isAnimated],
  );
  useScrollToTop(scrollerRef);
  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [listRef, listKey],
  );

  // FlashList holds the first visible key still. Keys differ between lists, so that it holds none
  // across a search. Index 0 has a constant key, so that a row added at the top comes into view.
  const getItemKey = useCallback(
    (item: WindowItem<Row, Section> | null, index: number) =>
      item && index > 0 ? `${listKey}:${item.key}` : String(index),
    [listKey],
  );

  const renderCell = useCallback(
    ({item, index}: ListRenderItemInfo<WindowItem<Row, Section> | null>) =>
      item ? (
        renderItem(item, index)
      ) : (
        <View style={{height: listRef.current?.getLayout(index)?.height}} />
      ),
    [listRef, renderItem],
  );

  return (
    <ScrollEdges>
      {edgeHandlers => (
        <FlashList
          {...listProps}
          ref={listRef}
          data={data}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={renderCell}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={edgeHandlers.onContentSizeChange}
          onScroll={event => {
            edgeHandlers.onScroll(event);
            onScroll();
          }}
        />
      )}
    </ScrollEdges>
  );
}
