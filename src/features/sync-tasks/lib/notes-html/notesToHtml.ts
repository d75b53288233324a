import {escapeHtml} from '../../../../shared/lib';
import {alignLines} from './alignLines';
import {groupLines, type LineGroup} from './groupLines';
import {findInnermost, joinBlocks, sliceThrough, type Container, type HtmlBlock} from './htmlBlock';
import {convertHtmlToNotes, PRESERVED_SPACE_STYLE} from './htmlToNotes';
import {splitIntoBlocks, type SourceBlock} from './splitIntoBlocks';

/** `index` is that of the nearest source block at or before this one. */
type OutputBlock = HtmlBlock & {index: number};

function buildParagraph(line: string): string {
  return `<p>${escapeHtml(line)}</p>`;
}

/** Outside a plain paragraph, unmarked white space at the end is read as source formatting. */
function buildInlineHtml(text: string, containers: readonly Container[]): string {
  const isPlainParagraph = containers.length === 1 && containers[0]?.tagName === 'p';
  const marker = findInnermost(containers, /^li$/)?.marker?.text ?? '';
  const hasTrailingSpace = /\s$/.test(marker + text);
  if (isPlainParagraph || !hasTrailingSpace) return escapeHtml(text);
  const trimmedText = text.trimEnd();
  const space = text.slice(trimmedText.length);
  return `${escapeHtml(trimmedText)}<span style="${PRESERVED_SPACE_STYLE}">${space}</span>`;
}

/** Writes the text of an edited, added or moved group. An edit loses its inline markup. */
function buildTextBlocks({containers, lines, inlineHtml}: LineGroup): HtmlBlock[] {
  const text = lines.join('\n');
  const element = containers.at(-1);
  if (findInnermost(containers, /^pre$/) && text.trim() !== '') {
    return [{containers, html: buildInlineHtml(text, containers)}];
  }
  if (element?.tagName === 'tr') {
    const buildCell = (cell: string) => `<td>${escapeHtml(cell)}</td>`;
    return lines.map((line, index) => ({
      containers: index === 0 ? containers : [...containers.slice(0, -1), {...element}],
      html: line.split(' | ').map(buildCell).join(''),
    }));
  }
  const textElement = findInnermost(containers, /^(p|h[1-6]|pre)$/);
  const parents = textElement ? containers.slice(0, containers.indexOf(textElement)) : containers;
  return lines.map(line => {
    // Only a paragraph can be a blank line.
    const lineElement = textElement && line.trim() !== '' ? {...textElement} : null;
    const lineContainers = [...parents, lineElement ?? {tagName: 'p', attributes: {}}];
    return {containers: lineContainers, html: inlineHtml ?? buildInlineHtml(line, lineContainers)};
  });
}

function buildBlocks(groups: readonly LineGroup[]): OutputBlock[] {
  let index = -1;
  return groups.flatMap((group, groupIndex) => {
    const {block, containers, lines} = group;
    index = block?.index ?? index;
    // The notes do not show the white space at their two ends.
    let sourceText = block?.lines.join('\n');
    if (groupIndex === 0) sourceText = sourceText?.trimStart();
    if (groupIndex === groups.length - 1) sourceText = sourceText?.trimEnd();
    const text = lines.join('\n');
    // An empty item is written again, since the space after its marker can have changed.
    const isUnchanged = containers === block?.containers && text === sourceText && text !== '';
    return (isUnchanged ? [block] : buildTextBlocks(group)).map(output => ({...output, index}));
  });
}

/** Adds `block` in its original position, unless its `parent` has no line left. */
function restoreBlock(blocks: OutputBlock[], block: OutputBlock, parent: Container | undefined) {
  const isInParent = ({containers}: OutputBlock) => !parent || containers.includes(parent);
  const lastIndex = blocks.map(isInParent).lastIndexOf(true);
  if (lastIndex < 0) return;
  const nextIndex = blocks.findIndex(other => isInParent(other) && other.index > block.index);
  blocks.splice(nextIndex < 0 ? lastIndex + 1 : nextIndex, 0, block);
}

/** A cell that has lost its text stays, or the cells after it would change column. */
function restoreEmptyCell(blocks: OutputBlock[], {containers, index}: SourceBlock) {
  const cell = findInnermost(containers, /^t[dh]$/);
  if (!cell || blocks.some(block => block.containers.includes(cell))) return;
  const cellContainers = sliceThrough(containers, cell);
  restoreBlock(blocks, {containers: cellContainers, html: '', index}, cellContainers.at(-2));
}

function applyNotesToHtml(notes: string, originalHtml: string): string {
  const sourceBlocks = splitIntoBlocks(originalHtml);
  const blocks = buildBlocks(groupLines(alignLines(notes, sourceBlocks)));
  for (const block of sourceBlocks) {
    if (block.lines.length === 0) restoreBlock(blocks, block, block.containers.at(-1));
    else restoreEmptyCell(blocks, block);
  }
  return joinBlocks(blocks);
}

/**
 * Returns HTML that reads as `notes`. An unchanged line keeps its markup from `originalHtml`, and
 * an edited line stays in its list item, table cell, quotation or heading. Any other line becomes
 * an escaped paragraph.
 */
export function convertNotesToHtml(notes: string, originalHtml = ''): string {
  if (notes === '') return '';
  const html = applyNotesToHtml(notes, originalHtml);
  // A malformed element can change the meaning of those after it.
  return convertHtmlToNotes(html) === notes ? html : notes.split('\n').map(buildParagraph).join('');
}
