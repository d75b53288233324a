import type {RemoteTask, RemoteTaskQuery} from '../../../shared/api';
import type {SyncContext} from './syncContext';

export const MAX_PARALLEL_REQUESTS = 4;

/**
 * Passes each page of the query to `handlePage`. A range with several pages left is split in two
 * while fewer than four are active, so uneven ids do not leave one range with most of the work.
 * After a failure it rejects once every range has stopped.
 */
export async function listTaskPages(
  context: SyncContext,
  query: RemoteTaskQuery & {maxId: number},
  handlePage: (tasks: RemoteTask[]) => Promise<void>,
): Promise<void> {
  const activeRanges = new Set<Promise<unknown>>();
  const errors: unknown[] = [];

  function startRange(afterId: number, maxId: number): void {
    const range: Promise<unknown> = listRange(afterId, maxId)
      .catch(error => errors.push(error))
      .finally(() => activeRanges.delete(range));
    activeRanges.add(range);
  }

  async function listRange(firstAfterId: number, firstMaxId: number): Promise<void> {
    let range = {afterId: firstAfterId, maxId: firstMaxId};
    while (errors.length === 0) {
      const {afterId, maxId} = range;
      const {tasks, nextAfterId} = await context.request(client =>
        client.listTasks({...query, afterId, maxId}),
      );
      if (nextAfterId !== null) {
        const pageSpan = nextAfterId - (tasks[0]?.id ?? afterId) + 1;
        const remainingPageCount = Math.floor((maxId - nextAfterId) / pageSpan);
        range = {afterId: nextAfterId, maxId};
        if (remainingPageCount >= 2 && activeRanges.size < MAX_PARALLEL_REQUESTS) {
          range.maxId = nextAfterId + Math.floor(remainingPageCount / 2) * pageSpan;
          startRange(range.maxId, maxId);
        }
      }
      await handlePage(tasks);
      if (nextAfterId === null) return;
    }
  }

  startRange(query.afterId, query.maxId);
  while (activeRanges.size > 0) await Promise.all(activeRanges);
  if (errors.length > 0) throw errors[0];
}
