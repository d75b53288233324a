import fc from 'fast-check';
import {normalizeNotes} from '../../../entities/reminder';
import {convertHtmlToNotes} from '../lib/notes-html/htmlToNotes';
import {convertNotesToHtml} from '../lib/notes-html/notesToHtml';

// The builders write the markup of Vikunja's web editor.
const buildParagraphs = (...texts) => texts.map(text => `<p>${text}</p>`).join('');
const buildItems = (...texts) => texts.map(text => `<li><p>${text}</p></li>`).join('');
const buildNumberedList = (...texts) => `<ol>${buildItems(...texts)}</ol>`;
const buildQuotation = (...texts) => `<blockquote>${buildParagraphs(...texts)}</blockquote>`;
const buildCell = text => `<td colspan="1">${text === null ? '' : `<p>${text}</p>`}</td>`;
const buildTable = (...rows) =>
  `<table><colgroup><col><col></colgroup><tbody>${rows.map(row => `<tr>${row.map(buildCell).join('')}</tr>`).join('')}</tbody></table>`;
const buildCheckItem = (text, isChecked = false) =>
  `<li data-checked="${isChecked}" data-type="taskItem"><label><input type="checkbox"><span></span></label><div><p>${text}</p></div></li>`;
const buildChecklist = (...items) => `<ul data-type="taskList">${items.join('')}</ul>`;

const BOLD = '<strong>strong</strong>';

function editNotes(html, searchText, replacement) {
  return convertNotesToHtml(convertHtmlToNotes(html).replace(searchText, replacement), html);
}

describe('an edited line', () => {
  it.each([
    ['a numbered list', buildNumberedList(BOLD, 'old', 'c')],
    ['a list that starts at 7', `<ol start="7">${buildItems(BOLD, 'old')}</ol>`],
    ['a nested list', `<ol><li><p>${BOLD}</p><ul>${buildItems('old', 'c')}</ul></li></ol>`],
    ['an item with a nested list', `<ol><li><p>old</p><ul>${buildItems(BOLD)}</ul></li></ol>`],
    ['a checklist', buildChecklist(buildCheckItem(BOLD), buildCheckItem('old', true))],
    ['a table', buildTable([BOLD, 'old'], ['c', 'd'])],
    ['a table with equal cells', buildTable(['c', 'c'], ['old', 'c'])],
    ['a table without paragraphs', '<table><tr><td>a</td><td>old</td></tr></table>'],
    ['a quotation', buildQuotation(BOLD, 'old')],
    ['a heading', `<h2>old</h2><p>${BOLD}</p>`],
    ['a code block', '<pre><code class="language-js">a &lt; b\n  old\nc</code></pre>'],
  ])('stays in %s', (_, html) => {
    expect(editNotes(html, 'old', 'new')).toBe(html.replace('old', 'new'));
  });

  it('is escaped', () => {
    expect(editNotes(buildQuotation('a', 'old'), 'old', '<img>')).toBe(
      buildQuotation('a', '&lt;img&gt;'),
    );
  });

  it('keeps a space that is typed at its end', () => {
    expect(editNotes(buildNumberedList('old', BOLD), 'old', 'new ')).toBe(
      buildNumberedList('new<span style="white-space: pre-wrap"> </span>', BOLD),
    );
  });

  it('checks its item', () => {
    expect(editNotes(buildChecklist(buildCheckItem(BOLD)), '[ ]', '[x]')).toBe(
      buildChecklist(buildCheckItem(BOLD, true)),
    );
  });

  it('leaves its list when its marker is removed', () => {
    expect(editNotes(buildNumberedList('a', 'b', BOLD), '2. b', 'b')).toBe(
      `${buildNumberedList('a')}<p>b</p><ol start="3">${buildItems(BOLD)}</ol>`,
    );
  });
});

describe('an added line', () => {
  it('joins a renumbered list', () => {
    expect(convertNotesToHtml('1. a\n2. new\n3. strong', buildNumberedList('a', BOLD))).toBe(
      buildNumberedList('a', 'new', BOLD),
    );
  });

  it('joins a checklist', () => {
    expect(editNotes(buildChecklist(buildCheckItem('a')), /$/, '\n[ ] new')).toBe(
      buildChecklist(
        buildCheckItem('a'),
        '<li data-type="taskItem" data-checked="false"><p>new</p></li>',
      ),
    );
  });

  it('joins the quotation around it', () => {
    expect(editNotes(buildQuotation('a', BOLD), 'a', 'a\nnew')).toBe(
      buildQuotation('a', 'new', BOLD),
    );
  });

  it('joins the cell above it inside a table', () => {
    expect(editNotes(buildTable(['a', BOLD]), 'a', 'a\nnew')).toBe(
      buildTable(['a</p><p>new', BOLD]),
    );
  });

  it('is a paragraph after a table', () => {
    const html = buildTable(['a', BOLD]);

    expect(editNotes(html, /$/, '\nnew')).toBe(`${html}<p>new</p>`);
  });
});

describe('a removed line', () => {
  it('leaves the numbers that the notes show', () => {
    expect(editNotes(buildNumberedList('a', 'b', BOLD), '2. b\n', '')).toBe(
      `<ol>${buildItems('a')}<li value="3"><p>${BOLD}</p></li></ol>`,
    );
  });

  it('leaves its cell in the table', () => {
    expect(editNotes(buildTable(['a', BOLD], ['c', 'd']), 'c\n', '')).toBe(
      buildTable(['a', BOLD], [null, 'd']),
    );
  });

  it('takes its row along when it is the last of the row', () => {
    expect(editNotes(buildTable(['a', BOLD], ['c', 'd']), '\nc\nd', '')).toBe(
      buildTable(['a', BOLD]),
    );
  });
});

it('keeps the markup of a moved line', () => {
  expect(convertNotesToHtml('1. b\n2. c\n3. strong', buildNumberedList(BOLD, 'b', 'c'))).toBe(
    buildNumberedList('b', 'c', BOLD),
  );
});

it('keeps an image when a nested item is moved above its parent', () => {
  const html = `<img src="a.png"><ul><li><p>a</p><ul>${buildItems('b')}</ul></li></ul>`;

  expect(editNotes(html, '- a\n  - b', '  - b\n- a')).toContain('<img src="a.png">');
});

it('keeps an image that is moved between two table cells', () => {
  const html = `<img src="a.png">${buildTable(['a', 'b'])}`;

  expect(editNotes(html, '[Image]\na', 'a\n[Image]')).toContain('<img src="a.png">');
});

it('keeps a table when a divider is moved between two of its cells', () => {
  expect(editNotes(`<hr>${buildTable(['a', 'b'])}`, '---\na', 'a\n---')).toContain('<table>');
});

it('keeps two images that are moved together', () => {
  const images = '<img src="a.png"><img src="b.png">';
  const paragraphs = buildParagraphs('a', 'b', 'c');

  expect(convertNotesToHtml('a\nb\nc\n[Image]\n[Image]', images + paragraphs)).toBe(
    paragraphs + images,
  );
});

it('writes paragraphs when all the text of a table is replaced', () => {
  expect(convertNotesToHtml('new', buildTable(['a', 'b']))).toBe('<p>new</p>');
});

it('writes paragraphs over deeply nested markup', () => {
  expect(convertNotesToHtml('new', `${'<div>'.repeat(20_000)}a`)).toBe('<p>new</p>');
});

describe('with any description from the web editor', () => {
  const text = fc.constantFrom('a', 'b ', '', '- c', BOLD, 'd<br>e');
  const texts = fc.array(text, {minLength: 1, maxLength: 3});
  const element = fc.oneof(
    texts.map(values => buildParagraphs(...values)),
    texts.map(values => buildNumberedList(...values)),
    texts.map(values => buildQuotation(...values)),
    texts.map(values => buildTable(values, values)),
    texts.map(values => buildChecklist(...values.map(value => buildCheckItem(value)))),
    texts.map(values => `<ul><li><p>f</p>${buildNumberedList(...values)}<p>g</p></li></ul>`),
    fc.constantFrom('<h2>h</h2>', '<hr>', '<img src="a.png">', '<pre><code>i\n\n j</code></pre>'),
  );
  const FIRST_PARAGRAPH = '<p><em>first</em></p>';
  const description = fc
    .array(element, {maxLength: 4})
    .map(elements => `${FIRST_PARAGRAPH}${elements.join('')}<p>last</p>`);
  const line = fc.constantFrom('a', 'strong', 'x ', '', ' ', '2. x', '  1. x', '- x', '[x] ', '-');
  const splice = fc.tuple(fc.nat(), fc.nat(2), fc.array(line, {maxLength: 2}));

  it('changes no markup when no line changes', () => {
    fc.assert(
      fc.property(description, html => {
        expect(convertNotesToHtml(convertHtmlToNotes(html), html)).toBe(html);
      }),
    );
  });

  it('never falls back to plain paragraphs', () => {
    fc.assert(
      fc.property(description, fc.array(splice, {maxLength: 3}), (html, splices) => {
        const [firstLine, ...lines] = convertHtmlToNotes(html).split('\n');
        for (const [index, removedCount, addedLines] of splices) {
          lines.splice(index % (lines.length + 1), removedCount, ...addedLines);
        }
        const notes = normalizeNotes([firstLine, ...lines].join('\n'));

        expect(convertNotesToHtml(notes, html)).toContain(FIRST_PARAGRAPH);
      }),
    );
  });
});
