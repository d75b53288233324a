import type {Completion} from '../../../entities/completion';
import {groupBy} from '../../../shared/lib';
import {MINUTE_MS} from '../../../shared/time';

/** A phone in another zone gives a date-only occurrence another `dueAt`, but the same minute done. */
function listOccurrenceKeys({reminderId, dueAt, completedAt}: Completion): string[] {
  const minute = Math.floor(completedAt / MINUTE_MS);
  return [`${reminderId} due ${dueAt}`, `${reminderId} done ${minute}`];
}

/**
 * Returns the file's completions that the phone lacks. A pull writes completions under ids of its
 * own, so each phone completion that the file lacks stands for one of the same occurrence.
 */
export function filterNewCompletions(
  fileCompletions: readonly Completion[],
  phoneCompletions: readonly Completion[],
): Completion[] {
  const fileIds = new Set(fileCompletions.map(({id}) => id));
  const phoneIds = new Set(phoneCompletions.map(({id}) => id));
  const unpairedIds = new Set([...phoneIds].filter(id => !fileIds.has(id)));
  const keyedIds = phoneCompletions
    .filter(({id}) => unpairedIds.has(id))
    .flatMap(completion => listOccurrenceKeys(completion).map(key => ({key, id: completion.id})));
  const phoneIdsByKey = groupBy(keyedIds, ({key}) => key);

  // Latest first: of an undated reminder's completions, a pull knows only the latest.
  const candidates = fileCompletions.filter(({id}) => !phoneIds.has(id));
  const newCompletions: Completion[] = [];
  for (const completion of candidates.reverse()) {
    const pairedId = listOccurrenceKeys(completion)
      .flatMap(key => phoneIdsByKey.get(key) ?? [])
      .find(({id}) => unpairedIds.has(id))?.id;
    if (pairedId === undefined) newCompletions.push(completion);
    else unpairedIds.delete(pairedId);
  }
  return newCompletions.reverse();
}
