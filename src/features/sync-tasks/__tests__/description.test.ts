import fc from 'fast-check';
import {normalizeNotes} from '../../../entities/reminder';
import {convertHtmlToNotes} from '../lib/notes-html/htmlToNotes';
import {convertNotesToHtml} from '../lib/notes-html/notesToHtml';
import {buildLinkHtml, splitDescription} from '../lib/repeatLink';

describe('convertHtmlToNotes', () => {
  it.each([
    ['the web editor’s empty value', '<p></p>', ''],
    ['paragraphs and breaks', '<p>a<br>b</p><p></p><p>c</p>', 'a\nb\n\nc'],
    ['entities', '<p>a &lt; b &amp;&amp; caf&eacute;</p>', 'a < b && café'],
    [
      'nested lists',
      '<ol><li><p>a</p><ul><li>b</li></ul></li><li>c</li></ol>',
      '1. a\n  - b\n2. c',
    ],
    ['a list that starts at 3', '<ol start="3"><li>a</li><li>b</li></ol>', '3. a\n4. b'],
    ['a paragraph after an empty item', '<ul><li>a</li><li></li></ul><p>b</p>', '- a\nb'],
    ['a checklist', '<ul><li data-checked="false"><div><p>Milk</p></div></li></ul>', '[ ] Milk'],
    ['a link', '<p><a href="https://a.example">docs</a></p>', 'docs (https://a.example)'],
    ['a bare link', '<a href="https://a.example">https://a.example</a>', 'https://a.example'],
    ['a table', '<table><tr><td>a</td><td>b</td></tr></table>', 'a | b'],
    [
      'the web editor’s table',
      '<table><tr><td><p>a</p></td><td><p>b</p></td></tr></table>',
      'a\nb',
    ],
    ['code', '<pre><code>a\n  b</code></pre>', 'a\n  b'],
    ['plain text', 'a\nb < c', 'a\nb < c'],
    ['indented source', '<div>\n  <p>\n    a</p>\n  <p>b</p>\n</div>', 'a\nb'],
    ['a script', '<p>a</p><script>alert(1)</script>', 'a'],
  ])('reads %s', (_, html, expectedNotes) => {
    expect(convertHtmlToNotes(html)).toBe(expectedNotes);
  });

  it('reads deeply nested markup', () => {
    expect(convertHtmlToNotes(`${'<div>'.repeat(20_000)}a`)).toBe('a');
  });
});

describe('convertNotesToHtml', () => {
  const fragment = fc.constantFrom(
    '<p>',
    '</p>',
    '&amp;',
    '<',
    '\n',
    ' ',
    '\t',
    '\u00a0',
    'a',
    '😀',
  );
  const notes = fc
    .oneof(fc.string({unit: fragment}), fc.string({unit: 'binary'}))
    .map(normalizeNotes);

  it('round-trips any notes', () => {
    fc.assert(fc.property(notes, text => convertHtmlToNotes(convertNotesToHtml(text)) === text));
  });

  it('round-trips any notes over any earlier markup', () => {
    const html = fc.string({
      unit: fc.constantFrom('<ul>', '<li>', '<p>', '</p>', '<b>', 'a', '<img>'),
    });
    fc.assert(
      fc.property(notes, html, (text, originalHtml) => {
        const edited = normalizeNotes(`${convertHtmlToNotes(originalHtml)}\n${text}`);
        return convertHtmlToNotes(convertNotesToHtml(edited, originalHtml)) === edited;
      }),
    );
  });

  it('keeps the markup of unchanged blocks', () => {
    const html = '<h2>Plan</h2><p>old</p><img src="a.png">';

    expect(convertNotesToHtml('Plan\nnew\n[Image]', html)).toBe(
      '<h2>Plan</h2><p>new</p><img src="a.png">',
    );
  });

  it.each([
    ['two images in a row', '<img src="a.png"><img src="b.png">'],
    ['a paragraph that ends with a space', '<p><strong>Bold</strong> </p>'],
    ['a paragraph that starts with a space', '<p> <em>Indented</em></p>'],
    ['a paragraph that ends with a break', '<p><em>Line</em><br></p>'],
    ['a checklist that ends with a space', '<ul><li data-checked="true"><p>Milk </p></li></ul>'],
    ['a checklist that ends with an empty item', '<ul><li data-checked="false"><p></p></li></ul>'],
  ])('keeps %s when another line is edited', (_, block) => {
    const html = `<p>old</p>${block}<p>end</p>`;
    const editedNotes = convertHtmlToNotes(html).replace('old', 'new');

    expect(convertNotesToHtml(editedNotes, html)).toBe(`<p>new</p>${block}<p>end</p>`);
  });

  it.each([
    ['a space', '<ul><li data-checked="true"><p>Milk </p></li></ul>'],
    ['an empty item', '<ul><li data-checked="false"><p></p></li></ul>'],
  ])('keeps a final checklist that ends with %s when a line is appended', (_, html) => {
    expect(convertNotesToHtml(`${convertHtmlToNotes(html)}\nnew`, html)).toBe(`${html}<p>new</p>`);
  });

  it('keeps the other markup when a description has an empty heading', () => {
    const html = '<h2></h2><p><em>a</em></p>';

    expect(convertNotesToHtml('a\n\nb', html)).toBe('<p><em>a</em></p><p></p><p>b</p>');
  });

  describe('with a checklist', () => {
    const buildChecklist = (...texts) =>
      `<ul data-type="taskList">${texts.map(text => `<li data-checked="false"><p>${text}</p></li>`).join('')}</ul>`;
    const html = buildChecklist('Milk', 'Eggs', 'Tea');

    it('keeps the other items when one is removed', () => {
      expect(convertNotesToHtml('[ ] Milk\n[ ] Tea', html)).toBe(buildChecklist('Milk', 'Tea'));
    });

    it('keeps an edited item in the list', () => {
      expect(convertNotesToHtml('[ ] Milk\n[ ] Eggs\n[ ] Green tea', html)).toBe(
        buildChecklist('Milk', 'Eggs', 'Green tea'),
      );
    });
  });

  it('keeps the second image when the first is removed', () => {
    const html = '<img src="a.png"><p>After</p><img src="b.png">';

    expect(convertNotesToHtml('After\n[Image]', html)).toBe('<p>After</p><img src="b.png">');
  });
});

describe('the repeat link', () => {
  const link = {
    repeatRule: {kind: 'weekly', weekdays: [1, 3, 5]},
    date: '2027-01-11',
    time: '18:00',
    timeZone: 'Europe/London',
  };
  const href = '#bitbell-repeat/1/weekly.1.3.5/2027-01-11T18:00/Europe/London';
  const label = 'Repeats Mon, Wed, Fri at 18:00';

  it('has the documented format', () => {
    expect(buildLinkHtml(link)).toBe(`<p><a href="${href}">${label}</a></p>`);
  });

  it('is found after the web editor adds attributes and a paragraph', () => {
    const html = `<p>a</p><p><a target="_blank" rel="noopener" href="${href}">${label}</a></p><p>b</p>`;

    expect(splitDescription(html)).toMatchObject({link, notesHtml: '<p>a</p><p>b</p>'});
  });

  it('gives text typed at its end to the notes', () => {
    const html = `<p><a href="${href}">${label} bring shoes</a></p>`;

    expect(splitDescription(html).notesHtml).toBe('<p>bring shoes</p>');
  });

  it.each([
    ['an unknown version', href.replace('/1/', '/2/')],
    ['an invalid weekday', href.replace('1.3.5', '9')],
    ['an invalid date', href.replace('01-11', '02-30')],
  ])('is kept and not used with %s', (_, otherHref) => {
    const linkHtml = `<p><a href="${otherHref}">${label}</a></p>`;

    expect(splitDescription(linkHtml)).toEqual({link: null, linkHtml, notesHtml: ''});
  });
});
