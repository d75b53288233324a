import {findChronoPhrases} from './chronoPhrases';
import {DAY_RULES} from './dayGrammar';
import {matchRules, type ParseContext, type Phrase, type Position} from './phrase';
import {REPEAT_RULES} from './repeatGrammar';

/** Quoted text, links and addresses are never dates. */
const LITERAL_TEXT = /"[^"]*"|“[^”]*”|\S+:\/\/\S+|\w@\S+\.\S+/g;
const WORD_START = /(?:^|[\s(,@])$/;
const WORD_END = /^(?:$|[\s),;!?]|[.:](?:$|[\s.,]))/;
const SEPARATOR = /^[\s,.;:!?()–—-]*$/;
/** Words that belong to the phrase after them. */
const CONNECTOR =
  /(?:^|\s)((?:(?:due|starting|starts) (?:on |at |by |from )?|(?:on|at|by|before|around) |@ ?)(?:the )?|the )$/i;
/** After these words, a day is the reminder's subject and not its due date. */
const SUBJECT_PREFIX =
  /(?:^|\s)(?:an?|the|my|our|your|his|her|their|some|for|about|of|from|since|until|till|after|last|past|black|good|cyber) $/i;

/** Returns the text to search, with single spaces, and the index in `line` of each character. */
function buildSearchText(line: string): {text: string; lineIndexes: number[]} {
  const maskedLine = line.replace(LITERAL_TEXT, match => '_'.repeat(match.length));
  const lineIndexes = [...maskedLine.matchAll(/\s+|\S/g)].map(match => match.index);
  return {text: maskedLine.replace(/\s+/g, ' '), lineIndexes: [...lineIndexes, line.length]};
}

function isWholeWords(text: string, {start, end}: Phrase): boolean {
  return WORD_START.test(text.slice(0, start)) && WORD_END.test(text.slice(end));
}

/** Longer phrases win. The result is in line order. */
function removeOverlaps(phrases: Phrase[]): Phrase[] {
  const kept: Phrase[] = [];
  for (const phrase of [...phrases].sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (kept.every(({start, end}) => phrase.end <= start || phrase.start >= end)) kept.push(phrase);
  }
  return kept.sort((a, b) => a.start - b.start);
}

function includeConnector(text: string, phrase: Phrase, previous: Phrase | undefined): Phrase {
  const textBefore = text.slice(previous?.end ?? 0, phrase.start);
  if (previous?.repeat && /^,? from $/i.test(textBefore)) {
    return {...phrase, start: phrase.start - 'from '.length};
  }
  const connector = CONNECTOR.exec(textBefore)?.[1] ?? '';
  // "the" belongs to "the 5th of May", but not to "the Sunday papers".
  const takesArticle = /^(?:\d+(?:st|nd|rd|th)|end of)/i.test(text.slice(phrase.start));
  if (/the $/i.test(connector) && !takesArticle) return phrase;
  // "on 3/4" is a date wherever it stands.
  const isDate = phrase.date?.type === 'dayOfYear' && connector !== '';
  return {...phrase, start: phrase.start - connector.length, ...(isDate && {positions: undefined})};
}

function isInAllowedPosition(text: string, phrase: Phrase, phrases: Phrase[]): boolean {
  const index = phrases.indexOf(phrase);
  const [previous, next] = [phrases[index - 1], phrases[index + 1]];
  const isSeparator = (start: number, end?: number) => SEPARATOR.test(text.slice(start, end));
  const holdsByPosition: Record<Position, boolean> = {
    // On its own, a first word such as "Weekly" describes the title.
    lineStart: isSeparator(0, phrase.start) && (!phrase.repeat || next !== undefined),
    lineEnd: isSeparator(phrase.end),
    afterPhrase: previous !== undefined && isSeparator(previous.end, phrase.start),
    beforePhrase: next !== undefined && isSeparator(phrase.end, next.start),
  };
  return phrase.positions?.some(position => holdsByPosition[position]) ?? true;
}

/** Returns the phrases of `line` that say when, in line order and without overlaps. */
export function findPhrases(line: string, context: ParseContext): Phrase[] {
  const {text, lineIndexes} = buildSearchText(line);
  const matches = [
    ...matchRules(text, [...REPEAT_RULES, ...DAY_RULES], context),
    ...findChronoPhrases(text, context),
  ];
  const candidates = removeOverlaps(matches.filter(phrase => isWholeWords(text, phrase)))
    .map((phrase, index, phrases) => includeConnector(text, phrase, phrases[index - 1]))
    .filter(phrase => !SUBJECT_PREFIX.test(text.slice(0, phrase.start)));
  return candidates
    .filter(phrase => isInAllowedPosition(text, phrase, candidates))
    .map(phrase => ({
      ...phrase,
      start: lineIndexes[phrase.start] ?? 0,
      end: lineIndexes[phrase.end] ?? 0,
    }));
}
