import type {RepeatRule} from '../../../entities/reminder';
import type {LocalDate, LocalTime, TimeContext} from '../../../shared/time';

export interface ParseContext extends TimeContext {
  today: LocalDate;
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: number;
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export type DateValue =
  | {type: 'date'; date: LocalDate}
  | {type: 'weekday'; weekday: number}
  | {type: 'dayOfMonth'; day: number}
  | {type: 'dayOfYear'; month: number; day: number};

export interface ClockTime {
  hour: number;
  minute: number;
  /** The text has no am or pm, and could mean either. */
  isAmbiguous: boolean;
  /** The text is like "7:30", and not like "at 7". */
  hasMinutes?: boolean;
}

/** What a phrase says. A weekly, monthly or yearly repeat without its days takes them from the date. */
export interface PhraseMeaning {
  date?: DateValue;
  time?: ClockTime;
  period?: DayPeriod;
  /** `compound`: more times a day, or days a month, than one reminder can have. */
  repeat?: RepeatRule | 'weekly' | 'monthly' | 'yearly' | 'unsupported' | 'compound';
}

export type Position = 'lineStart' | 'lineEnd' | 'afterPhrase' | 'beforePhrase';

export const AFTER_TITLE: readonly Position[] = ['lineEnd', 'afterPhrase', 'beforePhrase'];
export const OUTSIDE_TITLE: readonly Position[] = ['lineStart', ...AFTER_TITLE];

export interface Phrase extends PhraseMeaning, TextRange {
  /** Set for text that is also ordinary language. It counts only in one of these positions. */
  positions?: readonly Position[];
}

export interface GrammarRule extends Pick<Phrase, 'positions'> {
  /** The source of a case-insensitive regular expression. It is matched against whole words. */
  pattern: string;
  /** `groups` are the captured texts in lower case, and empty for a group that did not match. */
  parse(groups: string[], context: ParseContext): PhraseMeaning | null;
}

export function matchRules(
  text: string,
  rules: readonly GrammarRule[],
  context: ParseContext,
): Phrase[] {
  return rules.flatMap(rule =>
    [...text.matchAll(new RegExp(`(^|[\\s(,])(${rule.pattern})(?![\\w'’])`, 'gi'))].flatMap(
      match => {
        const [, boundary = '', phraseText = '', ...groups] = match;
        const meaning = rule.parse(
          groups.map(group => group?.toLowerCase() ?? ''),
          context,
        );
        const start = match.index + boundary.length;
        return meaning
          ? [{...meaning, positions: rule.positions, start, end: start + phraseText.length}]
          : [];
      },
    ),
  );
}

export function formatLocalTime(hour: number, minute: number): LocalTime {
  return [hour, minute].map(value => String(value).padStart(2, '0')).join(':');
}
