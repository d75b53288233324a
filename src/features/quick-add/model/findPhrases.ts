import {findChronoPhrases} from './chronoPhrases';
import {DAY_RULES} from './dayGrammar';
import {OFFSET_RULES} from './offsetGrammar';
import {matchRules, type ParseContext, type Phrase, type Position} from './phrase';
import {REPEAT_RULES} from './repeatGrammar';

/** Quoted text, links and addresses are never dates. */
const LITERAL_TEXT = /"[^"]*"|“[^”]*”|\S+:\/\/\S+|\w@\S+\.\S+/g;
/** Nor is a number with a unit, as in "March 4 miles". */
const QUANTITY =
  /\b\d+ +(?:miles?|km|kg|lbs?|laps|steps|pages|people|quid|bucks|pounds|dollars|euros?)\b/gi;
const WORD_START = /(?:^|[\s(,@])$/;
const WORD_END = /^(?:$|[\s),;!?]|[.:](?:$|[\s.,]))/;
const SEPARATOR = /^[\s,.;:!?()–—-]*$/;
/** Words that belong to the phrase after them. */
const CONNECTOR =
  /(?:^|\s)((?:(?:due|starting|starts) (?:on |at |by |from )?|(?:on|at|by|before|around) |@ ?)(?:the )?|the )$/i;
/** Elsewhere "for" names the subject, as in "Book table for friday". */
const FOR_DUE_TIME = /\b(?:alarm|reminder|timer|appointment|remind me) for $/i;
/** After these words, a day is the reminder's subject and not its due date. */
const SUBJECT_PREFIX =
  /(?:^|\s)(?:an?|the|my|our|your|his|her|their|some|for|about|of|from|since|until|till|after|except|last|past|black|good|cyber) $/i;

/** Returns the text to search, with single spaces, and the index in `line` of each character. */
function buildSearchText(line: string): {text: string; lineIndexes: number[]} {
  const maskText = (text: string) => '_'.repeat(text.length);
  const maskedLine = line.replace(LITERAL_TEXT, maskText).replace(QUANTITY, maskText);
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
  if (FOR_DUE_TIME.test(textBefore)) return {...phrase, start: phrase.start - 'for '.length};
  if (phrase.time && /\bafter $/i.test(textBefore)) {
    return {...phrase, start: phrase.start - 'after '.length};
  }
  const connector = CONNECTOR.exec(textBefore)?.[1] ?? '';
  // "the" belongs to "the 5th of May", but not to "the Sunday papers".
  const takesArticle = /^(?:\d+(?:st|nd|rd|th)|end of)/i.test(text.slice(phrase.start));
  if (/the $/i.test(connector) && !takesArticle) return phrase;
  // "on 3/4" is a date in any position.
  const isDate = phrase.date?.type === 'dayOfYear' && connector !== '';
  return {...phrase, start: phrase.start - connector.length, ...(isDate && {positions: undefined})};
}

/** A subject's own time, as in "for friday at 7pm", would otherwise be due on another day. */
function isSubject(text: string, phrase: Phrase, previous: Phrase | undefined): boolean {
  const hasSubjectPrefix = ({start}: Phrase) => SUBJECT_PREFIX.test(text.slice(0, start));
  if (hasSubjectPrefix(phrase)) return true;
  if (!previous?.date || !hasSubjectPrefix(previous)) return false;
  return !phrase.date && !phrase.repeat && SEPARATOR.test(text.slice(previous.end, phrase.start));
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
    ...matchRules(text, [...REPEAT_RULES, ...DAY_RULES, ...OFFSET_RULES], context),
    ...findChronoPhrases(text, context),
  ];
  const candidates = removeOverlaps(matches.filter(phrase => isWholeWords(text, phrase)))
    .map((phrase, index, phrases) => includeConnector(text, phrase, phrases[index - 1]))
    .filter((phrase, index, phrases) => !isSubject(text, phrase, phrases[index - 1]));
  return candidates
    .filter(phrase => isInAllowedPosition(text, phrase, candidates))
    .map(phrase => ({
      ...phrase,
      start: lineIndexes[phrase.start] ?? 0,
      end: lineIndexes[phrase.end] ?? 0,
    }));
}
