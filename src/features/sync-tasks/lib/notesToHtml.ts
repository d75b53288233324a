import {Parser} from 'htmlparser2';
import {convertHtmlToLines, convertHtmlToNotes, isBlockTag} from './htmlToNotes';

export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildParagraph(line: string): string {
  return `<p>${escapeHtml(line)}</p>`;
}

/** Returns the source of each top-level block element and image. */
function splitIntoBlocks(html: string): string[] {
  const blocks: string[] = [];
  let depth = 0;
  let startIndex = 0;
  const parser: Parser = new Parser({
    onopentag() {
      if (depth === 0) startIndex = parser.startIndex;
      depth += 1;
    },
    onclosetag(tagName) {
      depth -= 1;
      if (depth > 0 || !(isBlockTag(tagName) || tagName === 'img')) return;
      blocks.push(html.slice(startIndex, parser.endIndex + 1));
    },
  });
  parser.end(html);
  return blocks;
}

function buildHtmlFromBlocks(lines: readonly string[], originalHtml: string): string {
  const unusedBlocks = splitIntoBlocks(originalHtml)
    .map(html => ({html, lines: convertHtmlToLines(html)}))
    .filter(block => block.lines.some(line => line !== ''));
  let html = '';
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const blockIndex = unusedBlocks.findIndex(block =>
      block.lines.every((line, offset) => line === (lines[lineIndex + offset] ?? '')),
    );
    const [block] = blockIndex < 0 ? [] : unusedBlocks.splice(blockIndex, 1);
    // All images read alike, so the next search starts after this block.
    if (block) unusedBlocks.push(...unusedBlocks.splice(0, blockIndex));
    html += block?.html ?? buildParagraph(lines[lineIndex] ?? '');
    lineIndex += block?.lines.length ?? 1;
  }
  return html;
}

/**
 * Returns `notes` as one escaped paragraph for each line. A block of `originalHtml` whose text is
 * unchanged keeps its markup, so that editing one line leaves a checklist or an image intact.
 */
export function convertNotesToHtml(notes: string, originalHtml = ''): string {
  if (notes === '') return '';
  const lines = notes.split('\n');
  const html = buildHtmlFromBlocks(lines, originalHtml);
  // A malformed block can change the meaning of the blocks after it.
  return convertHtmlToNotes(html) === notes ? html : lines.map(buildParagraph).join('');
}
