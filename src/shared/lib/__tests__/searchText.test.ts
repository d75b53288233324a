import {buildNotesExcerpt, findMatchedSubstrings, foldSearchText, parseSearchTerms} from '..';

it.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Straße', 'STRASSE'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['مُحَمَّد', 'محمد'],
])('folds %s and %s to the same text', (first, second) => {
  expect(foldSearchText(first)).toBe(foldSearchText(second));
});

it('keeps vowel signs, which are letters and not accents', () => {
  expect(foldSearchText('कि')).not.toBe(foldSearchText('का'));
});

it('returns matches as they are written, after characters that change length', () => {
  const matches = findMatchedSubstrings('🎉 Straße zum Cafe\u0301!', parseSearchTerms('café'));

  expect(matches).toEqual(['Cafe\u0301']);
});

it('builds an excerpt around a match in the notes', () => {
  const reminder = {title: 'Call the garage', notes: 'Ask about\nthe new number plate'};

  expect(buildNotesExcerpt(reminder, ['pla'])).toBe('… new number plate');
});

it('builds no excerpt when the title matches', () => {
  expect(buildNotesExcerpt({title: 'Water plants', notes: 'All plants'}, ['pla'])).toBeNull();
});
