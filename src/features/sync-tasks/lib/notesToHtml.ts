import {Parser} from 'htmlparser2';
import {convertHtmlToLines, convertHtmlToNotes, isBlockTag} from './htmlToNotes';

export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildParagraph(line: string): string {
  return `<p>${escapeHtml(line)}</p>`;
}

interface Block {
  html: string;
  /** Set for an item of a top-level `ul`. The items of one list share the object. */
  list: {openTag: string} | null;
}

/** Returns the source of each top-level block element, image, and item of a top-level `ul`. */
function splitIntoBlocks(html: string): Block[] {
  const blocks: Block[] = [];
  const startIndexes: number[] = [];
  let list: Block['list'] = null;
  const parser: Parser = new Parser({
    onopentag(tagName) {
      if (startIndexes.length === 0 && tagName === 'ul') {
        list = {openTag: html.slice(parser.startIndex, parser.endIndex + 1)};
      }
      startIndexes.push(parser.startIndex);
    },
    onclosetag(tagName) {
      const startIndex = startIndexes.pop();
      const isBlock = isBlockTag(tagName) || tagName === 'img';
      if (isBlock && startIndexes.length === (list ? 1 : 0)) {
        blocks.push({html: html.slice(startIndex, parser.endIndex + 1), list});
      }
      if (startIndexes.length === 0) list = null;
    },
  });
  parser.end(html);
  return blocks;
}

/** Puts each run of items back into its list. */
function joinBlocks(blocks: readonly Block[]): string {
  return blocks
    .map(({html, list}, index) => {
      const openTag = list && list !== blocks[index - 1]?.list ? list.openTag : '';
      const closeTag = list && list !== blocks[index + 1]?.list ? '</ul>' : '';
      return openTag + html + closeTag;
    })
    .join('');
}

function buildHtmlFromBlocks(lines: readonly string[], originalHtml: string): string {
  const unusedBlocks = splitIntoBlocks(originalHtml)
    .map(block => ({...block, lines: convertHtmlToLines(joinBlocks([block]))}))
    .filter(block => block.lines.some(line => line !== ''));
  const blocks: Block[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const blockIndex = unusedBlocks.findIndex(block =>
      block.lines.every((line, offset) => line === (lines[lineIndex + offset] ?? '')),
    );
    const [block] = blockIndex < 0 ? [] : unusedBlocks.splice(blockIndex, 1);
    // All images read alike, so the next search starts after this block.
    if (block) unusedBlocks.push(...unusedBlocks.splice(0, blockIndex));
    blocks.push(block ?? {html: buildParagraph(lines[lineIndex] ?? ''), list: null});
    lineIndex += block?.lines.length ?? 1;
  }
  return joinBlocks(blocks);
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
