import type {Completion} from '../../../entities/completion';
import type {Reminder} from '../../../entities/reminder';
import type {LocalDate, LocalDateTime} from '../../../shared/time';

export const HISTORY_FILTERS = ['all', 'onTime', 'late'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export interface HistoryCriteria {
  /** From `parseSearchTerms`. */
  terms: readonly string[];
  filter: HistoryFilter;
}

/** A completion with its reminder's text. `date` and `time` are the local completion time. */
export interface HistoryEntry
  extends
    Pick<Completion, 'id' | 'reminderId' | 'completedAt' | 'onTime'>,
    Pick<Reminder, 'title' | 'repeatRule'>,
    LocalDateTime {
  /** The substrings of the title and of the excerpt that match the search. */
  highlights: string[];
  /** Set when a search term matches the notes and not the title. */
  notesExcerpt: string | null;
}

export interface HistoryBatch {
  criteria: HistoryCriteria;
  entries: HistoryEntry[];
  /** Null on the last batch. */
  continuation: {
    lastEntry: HistoryEntry;
    /** The entries of `lastEntry.date` that later batches hold. */
    remainingDayCount: number;
  } | null;
}

/** True when there is nothing to list at all, as opposed to nothing that matches. */
export function isHistoryEmpty({entries, criteria}: HistoryBatch): boolean {
  return entries.length === 0 && criteria.filter === 'all' && criteria.terms.length === 0;
}

export interface DayHeading {
  kind: 'heading';
  key: LocalDate;
  entryCount: number;
}

export type HistoryItem = DayHeading | {kind: 'entry'; key: string; entry: HistoryEntry};

/** Puts a heading before each day's entries. Its count includes entries that are not loaded yet. */
export function buildHistoryItems(batches: readonly HistoryBatch[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  const headingsByDate = new Map<LocalDate, DayHeading>();
  for (const entry of batches.flatMap(batch => batch.entries)) {
    let heading = headingsByDate.get(entry.date);
    if (!heading) {
      heading = {kind: 'heading', key: entry.date, entryCount: 0};
      headingsByDate.set(entry.date, heading);
      items.push(heading);
    }
    heading.entryCount += 1;
    items.push({kind: 'entry', key: entry.id, entry});
  }

  const continuation = batches.at(-1)?.continuation;
  const lastHeading = continuation && headingsByDate.get(continuation.lastEntry.date);
  if (lastHeading) lastHeading.entryCount += continuation.remainingDayCount;
  return items;
}
