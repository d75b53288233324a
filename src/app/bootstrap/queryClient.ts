import {QueryCache, QueryClient} from '@tanstack/react-query';
import {createCoalescedTask, logError, type CoalescedTask} from '../../shared/lib';

/** Queries read local storage only, so they ignore the network and stay fresh until a change. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${String(query.queryKey[0])}`, error),
    }),
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Each refresh finishes before the next starts, so a stream of changes cannot starve the screens. */
export function createQueryRefreshTask(
  queryClient: QueryClient,
  onScreensUpdated: () => void,
): CoalescedTask {
  return createCoalescedTask('Query refresh', async () => {
    // Invalidation alone would let a query's first fetch finish with rows from before the change.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
    // The timeout runs after the frame that draws the results.
    requestAnimationFrame(() => setTimeout(onScreensUpdated, 0));
  });
}
