import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useDisplayTime, useServices} from '../../../shared/services';
import {readHistoryBatch, type HistoryCursor} from '../api/historyQueries';
import {isHistoryEmpty, type HistoryBatch, type HistoryCriteria} from './historyEntry';

/** Keeps the previous result on screen while a new search or filter loads. */
export function useHistory(criteria: HistoryCriteria) {
  const {database} = useServices();
  const {timeZone} = useDisplayTime();
  const queryKey = ['history', criteria, timeZone];
  const firstBatch = useQueryClient().getQueryData<InfiniteData<HistoryBatch>>(queryKey)?.pages[0];
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => readHistoryBatch(database, criteria, pageParam, timeZone),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: batch => batch.continuation?.lastEntry,
    placeholderData: keepPreviousData,
    // An empty tab follows changes while hidden, so that it never opens on a stale empty state.
    subscribed: useIsFocused() || (!!firstBatch && isHistoryEmpty(firstBatch)),
  });
}
