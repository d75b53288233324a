import type {RemoteTask} from '../../../shared/api';
import type {SyncContext} from './syncContext';
import type {IdRange} from './syncMemory';

export const MAX_PARALLEL_REQUESTS = 4;

interface TaskListing {
  /** Shrinks with each handled page. After a failure it holds what is left to list. */
  remainingRanges: Set<IdRange>;
  updatedSince?: number;
}

/**
 * Passes each page of the listing to `handlePage`. A range with several pages left is split in two
 * while there are fewer than four, so uneven ids do not leave one range with most of the work.
 * After a failure it rejects once every range has stopped.
 */
export async function listTaskPages(
  context: SyncContext,
  {remainingRanges, updatedSince}: TaskListing,
  handlePage: (tasks: RemoteTask[]) => Promise<void>,
): Promise<void> {
  const activeListings = new Set<Promise<unknown>>();
  const errors: unknown[] = [];

  function startRange(range: IdRange): void {
    remainingRanges.add(range);
    const listing: Promise<unknown> = listRange(range)
      .catch(error => errors.push(error))
      .finally(() => activeListings.delete(listing));
    activeListings.add(listing);
  }

  async function listRange(range: IdRange): Promise<void> {
    while (errors.length === 0) {
      const {afterId, maxId} = range;
      const {tasks, nextAfterId} = await context.request(client =>
        client.listTasks({afterId, maxId, updatedSince}),
      );
      if (nextAfterId !== null) {
        const pageSpan = nextAfterId - (tasks[0]?.id ?? afterId) + 1;
        const remainingPageCount = Math.floor((maxId - nextAfterId) / pageSpan);
        if (remainingPageCount >= 2 && remainingRanges.size < MAX_PARALLEL_REQUESTS) {
          range.maxId = nextAfterId + Math.floor(remainingPageCount / 2) * pageSpan;
          startRange({afterId: range.maxId, maxId});
        }
      }
      await handlePage(tasks);
      if (nextAfterId === null) {
        remainingRanges.delete(range);
        return;
      }
      range.afterId = nextAfterId;
    }
  }

  remainingRanges.forEach(startRange);
  while (activeListings.size > 0) await Promise.all(activeListings);
  if (errors.length > 0) throw errors[0];
}
