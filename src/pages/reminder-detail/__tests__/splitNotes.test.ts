import {splitNotes} from '../model/splitNotes';

it('leaves closing punctuation out of a link', () => {
  expect(splitNotes('Book (https://example.org/a?b=1).')).toEqual([
    {text: 'Book ('},
    {text: 'https://example.org/a?b=1', url: 'https://example.org/a?b=1'},
    {text: ').'},
  ]);
});

it('opens an address without a scheme as https', () => {
  expect(splitNotes('example.org/passport')).toEqual([
    {text: 'example.org/passport', url: 'https://example.org/passport'},
  ]);
});

it.each(['file:///etc/hosts', 'ftp://example.org', 'user@example.org'])(
  'keeps %s as text',
  text => {
    expect(splitNotes(text)).toEqual([{text}]);
  },
);
