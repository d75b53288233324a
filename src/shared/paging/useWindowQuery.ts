import type {FlashListRef} from '@shopify/flash-list';
import {hashKey, keepPreviousData, useQuery, type QueryKey} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';
import {
  buildWindowRequest,
  FIRST_WINDOW_REQUEST,
  isNearWindowEdge,
  type ListWindow,
  type WindowItem,
  type WindowRequest,
} from './listWindow';

export type WindowedListRef<Row, Section> = FlashListRef<WindowItem<Row, Section> | null>;

/** `listKey` identifies the query that was read, which differs from the current one while it loads. */
export type LoadedWindow<Row, Section, Criteria> = ListWindow<Row, Section> & {
  listKey: string;
  criteria: Criteria;
};

interface WindowQueryOptions<Row, Section, Criteria> {
  name: string;
  /** New criteria start a new list. The previous one stays in `data` until that has loaded. */
  criteria: Criteria;
  readWindow: (request: WindowRequest<Row>) => Promise<ListWindow<Row, Section>>;
  isEnabled: (data: LoadedWindow<Row, Section, Criteria> | undefined) => boolean;
}

/**
 * Keeps the rows around the viewport of a `WindowedList` in one query. Scrolling and invalidation
 * both refetch it, so a read costs the same at any depth and no row is older than another.
 */
export function useWindowQuery<Row, Section, Criteria>({
  name,
  criteria,
  readWindow,
  isEnabled,
}: WindowQueryOptions<Row, Section, Criteria>) {
  const listRef = useRef<WindowedListRef<Row, Section>>(null);
  const queryKey: QueryKey = [name, criteria];
  const query = useQuery<LoadedWindow<Row, Section, Criteria>>({
    queryKey,
    async queryFn({client}) {
      const list = client.getQueryData(queryKey) ? listRef.current : null;
      const request = list?.props.data
        ? buildWindowRequest(list.props.data, list.computeVisibleIndices())
        : FIRST_WINDOW_REQUEST;
      return {...(await readWindow(request)), listKey: hashKey(queryKey), criteria};
    },
    placeholderData: keepPreviousData,
    enabled: ({state}) => isEnabled(state.data),
    // A cached window is valid only at the scroll offset that it was read for.
    gcTime: 0,
  });

  const {data, dataUpdatedAt, refetch} = query;
  const followViewport = useCallback(() => {
    const list = listRef.current;
    if (list && data && isNearWindowEdge(data, list.computeVisibleIndices())) {
      void refetch({cancelRefetch: false});
    }
  }, [data, refetch]);
  // The viewport can move on during a read.
  useEffect(followViewport, [followViewport, dataUpdatedAt]);

  return {query, listRef, followViewport};
}
