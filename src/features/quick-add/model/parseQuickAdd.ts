import type {Timing} from '../../../entities/reminder';
import {findPhrases} from './findPhrases';
import type {ParseContext, Phrase, PhraseMeaning, TextRange} from './phrase';
import {resolveTiming} from './resolveTiming';

/** Far past the title limit. A longer line is not searched. */
const MAX_PARSED_LENGTH = 1000;
/** Words that ask for the reminder, and are no part of its title. */
const REQUEST_PREFIX =
  /^(?:please )?(?:remind me (?:about|of|that)|(?:remind me|(?:set (?:a )?)?reminder|don['’]?t forget)(?::| to)) /i;
const MORNING_TITLE = /^(?:wake|get up|(?:set (?:an |the |my )?)?alarm|breakfast|morning)\b/i;
const EVENING_TITLE = /^(?:dinner|supper|drinks|bedtime|evening)\b/i;
/** "for 7 days" and "until friday", but not "for 20 min" or "until 5pm". */
const REPEAT_END =
  /\b(?:for (?:the next )?\w+ (?:day|week|month)s?\b|(?:until|till) (?!noon|midnight|\d+(?::\d| ?[ap]m))\w)/i;

export interface RecognizedPhrase extends TextRange {
  /** The chip that shows it. */
  kind: 'due' | 'repeat';
  /** Pass it in `ignoredKeys` to keep these words in the title. */
  key: string;
}

export interface QuickAddResult {
  title: string;
  timing: Timing;
  /** In line order. */
  phrases: RecognizedPhrase[];
  /** A repeat that no rule can express. Its words stay in the title. */
  unsupportedRepeat: {text: string; needsSeveralReminders: boolean} | null;
  /** True when the title gives the repeat an end, which no rule has. */
  hasIgnoredRepeatEnd: boolean;
}

/** In "sat 16 jan", the weekday only describes the date after it. */
function joinWeekdayAndDate(line: string, phrases: Phrase[]): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const describesPhrase =
      previous?.date?.type === 'weekday' &&
      !previous.repeat &&
      phrase.date !== undefined &&
      phrase.date.type !== 'weekday' &&
      /^[\s,.]*$/.test(line.slice(previous.end, phrase.start));
    if (describesPhrase) joined[joined.length - 1] = {...phrase, start: previous.start};
    else joined.push(phrase);
  }
  return joined;
}

/** Each part is taken once. A later phrase wins, unless it could be ordinary language. */
function selectPhrases(phrases: Phrase[]): {selected: Phrase[]; meaning: PhraseMeaning} {
  const latestFirst = [...phrases].reverse();
  const ranked = [
    ...latestFirst.filter(phrase => !phrase.positions),
    ...latestFirst.filter(phrase => phrase.positions),
  ];
  const parts = ['date', 'time', 'period', 'repeat'] as const;
  const selected: Phrase[] = [];
  let meaning: PhraseMeaning = {};
  for (const phrase of ranked) {
    if (parts.some(part => phrase[part] && meaning[part])) continue;
    selected.push(phrase);
    meaning = {...meaning, ...phrase};
  }
  return {selected: selected.sort((a, b) => a.start - b.start), meaning};
}

function buildTitle(line: string, ranges: readonly TextRange[]): string {
  const pieces = [0, ...ranges.map(range => range.end)].map((start, index) =>
    line.slice(start, ranges[index]?.start),
  );
  return pieces
    .map((piece, index) => (index > 0 ? piece.replace(/^[\s,;:.)–—-]+/, '') : piece))
    .map((piece, index) => (index < ranges.length ? piece.replace(/[\s,;:(–—-]+$/, '') : piece))
    .reduce((title, piece) => (/^[!?]/.test(piece) ? title + piece : `${title} ${piece}`))
    .replace(/\s+/g, ' ')
    .trim();
}

/** A sentence's capital letter passes to the title, unless its first word is like "iPhone". */
function removeRequestPrefix(sentence: string): string {
  const title = sentence.replace(REQUEST_PREFIX, '');
  const needsCapital = /^[A-Z]/.test(sentence) && /^[a-z]+(?: |$)/.test(title);
  return needsCapital ? title.charAt(0).toUpperCase() + title.slice(1) : title;
}

/** A title's first words can tell am from pm: "Wake up at 6", "Dinner at 7". */
function inferPeriod(title: string, {time, period}: PhraseMeaning): PhraseMeaning['period'] {
  if (period || !time?.isAmbiguous || time.hour < 4) return period;
  if (MORNING_TITLE.test(title)) return 'morning';
  return EVENING_TITLE.test(title) && time.hour < 10 ? 'evening' : undefined;
}

function isUnsupportedRepeat({repeat}: Phrase): boolean {
  return repeat === 'unsupported' || repeat === 'compound';
}

/** Splits one typed line into a title and a timing. */
export function parseQuickAdd(
  line: string,
  context: ParseContext,
  ignoredKeys: readonly string[] = [],
): QuickAddResult {
  const getText = ({start, end}: TextRange) => line.slice(start, end);
  const getKey = (range: TextRange) => getText(range).toLowerCase();
  const found = line.length > MAX_PARSED_LENGTH ? [] : findPhrases(line, context);
  const unsupportedRepeat = found.find(isUnsupportedRepeat);
  const {selected, meaning} = selectPhrases(
    joinWeekdayAndDate(line, found).filter(
      phrase => !isUnsupportedRepeat(phrase) && !ignoredKeys.includes(getKey(phrase)),
    ),
  );
  const title = removeRequestPrefix(buildTitle(line, selected));
  return {
    title,
    timing: resolveTiming({...meaning, period: inferPeriod(title, meaning)}, context),
    phrases: selected.map(({start, end, repeat}) => ({
      start,
      end,
      kind: repeat ? 'repeat' : 'due',
      key: getKey({start, end}),
    })),
    unsupportedRepeat: unsupportedRepeat
      ? {
          text: getText(unsupportedRepeat),
          needsSeveralReminders: unsupportedRepeat.repeat === 'compound',
        }
      : null,
    hasIgnoredRepeatEnd: meaning.repeat !== undefined && REPEAT_END.test(title),
  };
}
