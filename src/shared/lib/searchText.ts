/** Letters that have no decomposition into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ß: 'ss'};
const MAX_TERM_COUNT = 20;
const EXCERPT_LEAD_LENGTH = 12;
const EXCERPT_LENGTH = 80;

/** Removes letter case, accents and typographic quotes. SQLite's LIKE folds ASCII case only. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/(?=\p{Mark})\p{Diacritic}/gu, '')
    .replace(/[ςøłđħß]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns the folded words of `query`. A text matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean).slice(0, MAX_TERM_COUNT);
}

const foldedCharacters = new Map<string, string>();

/** Folds each distinct character once, because in Hermes `normalize` is a native call. */
function foldCharacter(character: string): string {
  const foldedCharacter = foldedCharacters.get(character) ?? foldSearchText(character);
  foldedCharacters.set(character, foldedCharacter);
  return foldedCharacter;
}

/** Returns the index ranges of `text` that match a term, in text order. */
function findMatchRanges(text: string, terms: readonly string[]): {start: number; end: number}[] {
  if (terms.length === 0) return [];
  const foldedText = foldSearchText(text);
  const matchingTerms = terms.filter(term => foldedText.includes(term));
  if (matchingTerms.length === 0) return [];

  // Folding changes lengths, so each folded code unit records the index of its source character.
  const sourceIndexes: number[] = [];
  let alignedText = '';
  let sourceIndex = 0;
  for (const character of text) {
    const foldedCharacter = foldCharacter(character);
    alignedText += foldedCharacter;
    while (sourceIndexes.length < alignedText.length) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }

  const ranges = [];
  for (const term of matchingTerms) {
    let matchIndex = alignedText.indexOf(term);
    while (matchIndex !== -1) {
      const start = sourceIndexes[matchIndex] ?? 0;
      const end = sourceIndexes[matchIndex + term.length] ?? text.length;
      ranges.push({start, end: Math.max(end, start + 1)});
      matchIndex = alignedText.indexOf(term, matchIndex + term.length);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Returns the distinct substrings of `text`, as written there, that match a term. */
export function findMatchedSubstrings(text: string, terms: readonly string[]): string[] {
  return [...new Set(findMatchRanges(text, terms).map(({start, end}) => text.slice(start, end)))];
}

/** Returns one line of `notes` around the first term that `title` lacks, or null if it lacks none. */
export function buildNotesExcerpt(
  {title, notes}: {title: string; notes: string},
  terms: readonly string[],
): string | null {
  const notesTerms = terms.filter(term => !foldSearchText(title).includes(term));
  if (notesTerms.length === 0) return null;
  const line = notes.replace(/\s+/g, ' ').trim();
  const [range] = findMatchRanges(line, notesTerms);
  if (!range) return null;

  const leadingCharacters = Array.from(line.slice(0, range.start));
  const trailingCharacters = Array.from(line.slice(range.start));
  return [
    leadingCharacters.length > EXCERPT_LEAD_LENGTH ? '…' : '',
    ...leadingCharacters.slice(-EXCERPT_LEAD_LENGTH),
    ...trailingCharacters.slice(0, EXCERPT_LENGTH),
    trailingCharacters.length > EXCERPT_LENGTH ? '…' : '',
  ].join('');
}
