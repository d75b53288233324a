import {Parser} from 'htmlparser2';
import {normalizeNotes} from '../../../../entities/reminder';
import {strings} from '../../../../shared/locale';

const BLOCK_TAG = /^(p|div|h[1-6]|ul|ol|li|blockquote|pre|table|tr|hr|details|summary)$/;
const HIDDEN_TAG = /^(script|style)$/;

/** The style of a `span` whose white space was typed, and is part of the line. */
export const PRESERVED_SPACE_STYLE = 'white-space: pre-wrap';

export function isBlockTag(tagName: string): boolean {
  return BLOCK_TAG.test(tagName);
}

function createLineBuffer() {
  const lines: string[] = [];
  let line = '';
  let prefix = '';
  let hasMarkup = false;

  /** Only a line as the app writes it keeps its trailing spaces. */
  function endLine() {
    lines.push(hasMarkup ? (prefix + line).trimEnd() : prefix + line);
    line = '';
    prefix = '';
    hasMarkup = false;
  }

  return {
    lines,
    endLine,
    getLine: () => line,
    append: (text: string) => (line += text),
    setHasMarkup: (value: boolean) => (hasMarkup = value),
    setPrefix: (text: string) => (prefix = text),
    /** Drops the white space between two blocks. */
    endLineIfWritten() {
      if (line.trim() === '') line = '';
      else endLine();
    },
  };
}

function parseItemNumber(attribute = ''): number | null {
  return /^\d{1,9}$/.test(attribute) ? Number(attribute) : null;
}

/** `itemNumber` is null for a bulleted list. */
function getListMarker(itemNumber: number | null, checked: string | undefined): string {
  if (checked !== undefined) return checked === 'true' ? '[x] ' : '[ ] ';
  return itemNumber === null ? '- ' : `${itemNumber}. `;
}

/**
 * Returns a description as plain text: one line for each paragraph, list item and table row, with
 * link addresses in brackets. The parser streams, so deep nesting cannot overflow the stack.
 */
export function convertHtmlToLines(html: string): string[] {
  const buffer = createLineBuffer();
  const openBlocks: {tagName: string; firstLineIndex: number}[] = [];
  const nextItemNumbers: (number | null)[] = [];
  let link = {href: '', text: ''};
  let isHidden = false;

  function startListItem({value, 'data-checked': checked}: Record<string, string>) {
    const nextNumber = nextItemNumbers.pop() ?? null;
    const itemNumber = nextNumber === null ? null : (parseItemNumber(value) ?? nextNumber);
    buffer.setPrefix('  '.repeat(nextItemNumbers.length) + getListMarker(itemNumber, checked));
    nextItemNumbers.push(itemNumber === null ? null : itemNumber + 1);
  }

  const parser = new Parser({
    onopentag(tagName, attributes) {
      // The web editor puts an image between paragraphs.
      if (isBlockTag(tagName) || (tagName === 'img' && openBlocks.length === 0)) {
        buffer.endLineIfWritten();
        openBlocks.push({tagName, firstLineIndex: buffer.lines.length});
      }
      const isPlainParagraph = tagName === 'p' && openBlocks.length === 1;
      buffer.setHasMarkup(!isPlainParagraph && attributes.style !== PRESERVED_SPACE_STYLE);
      if (HIDDEN_TAG.test(tagName)) isHidden = true;
      if (tagName === 'ul') nextItemNumbers.push(null);
      if (tagName === 'ol') nextItemNumbers.push(parseItemNumber(attributes.start) ?? 1);
      if (tagName === 'li') startListItem(attributes);
      if (tagName === 'a') link = {href: attributes.href ?? '', text: ''};
      if (tagName === 'br') buffer.endLine();
      if (tagName === 'hr') buffer.append('---');
      if (tagName === 'img') buffer.append(strings.taskText.image);
      if (/^t[dh]$/.test(tagName) && buffer.getLine().trim() !== '') buffer.append(' | ');
    },
    ontext(text) {
      if (isHidden) return;
      link.text += text;
      // A description without markup is plain text. Elsewhere a line break is source formatting.
      const keepsLineBreaks = openBlocks.length === 0 || openBlocks.at(-1)?.tagName === 'pre';
      if (keepsLineBreaks || !text.includes('\n')) {
        buffer.append(text);
        return;
      }
      const joinedText = text.replace(/\s+/g, ' ');
      buffer.append(buffer.getLine() === '' ? joinedText.trimStart() : joinedText);
    },
    onclosetag(tagName) {
      if (HIDDEN_TAG.test(tagName)) isHidden = false;
      if (tagName === 'ul' || tagName === 'ol') nextItemNumbers.pop();
      if (tagName === 'a' && link.href !== '' && link.href.replace(/^mailto:/, '') !== link.text) {
        buffer.append(` (${link.href})`);
      }
      if (openBlocks.at(-1)?.tagName !== tagName) return;
      const hasNoLine = openBlocks.pop()?.firstLineIndex === buffer.lines.length;
      if (tagName === 'p' && hasNoLine) buffer.endLine();
      else buffer.endLineIfWritten();
      if (tagName === 'li') buffer.setPrefix('');
    },
  });
  parser.end(html);
  buffer.endLineIfWritten();
  return buffer.lines.flatMap(line => line.split('\n'));
}

export function convertHtmlToNotes(html: string): string {
  return normalizeNotes(convertHtmlToLines(html).join('\n'));
}
