import type {Completion} from '../../../entities/completion';
import type {Reminder} from '../../../entities/reminder';
import type {LoadedWindow} from '../../../shared/paging';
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

type HistoryWindow = LoadedWindow<HistoryEntry, LocalDate, HistoryCriteria>;

/** True when there is nothing to list at all, as opposed to nothing that matches. */
export function isHistoryEmpty({items, criteria}: HistoryWindow): boolean {
  return items.length === 0 && criteria.filter === 'all' && criteria.terms.length === 0;
}
