import {diffArrays} from 'diff/lib/diff/array.js';
import {groupBy} from '../../../../shared/lib';
import {findInnermost, type Container} from './htmlBlock';
import {parseListMarker, removeListMarker} from './listMarker';
import type {SourceBlock} from './splitIntoBlocks';

interface SourceLine {
  text: string;
  block: SourceBlock;
  /** The `li` that the line starts. */
  item: Container | undefined;
}

export interface NotesLine {
  text: string;
  /** The line of the description that this one keeps or replaces. Undefined for an added line. */
  source?: SourceLine | undefined;
}

/** The removed and the added lines between two unchanged ones. */
interface Hunk {
  removedLines: SourceLine[];
  addedLines: NotesLine[];
}

/** Leaves out the blank lines at both ends, which the notes do not show. */
function listSourceLines(blocks: readonly SourceBlock[]): SourceLine[] {
  const lines = blocks.flatMap(block =>
    block.lines.map((text, index) => {
      const item = index === 0 ? block.item : undefined;
      const markerText = item?.marker ? `${item.marker.text.trimEnd()} ` : '';
      return {text: markerText + text, block, item};
    }),
  );
  const hasText = lines.map(line => line.text.trim() !== '');
  return lines.slice(hasText.indexOf(true), hasText.lastIndexOf(true) + 1);
}

/** Renumbering or checking an item leaves its key unchanged. */
function getLineKey({text}: {text: string}): string {
  return `${parseListMarker(text)?.style ?? ''}\n${removeListMarker(text).trim()}`;
}

/** An item that loses its marker is no longer an item. */
function canReplace(line: NotesLine, {item}: SourceLine): boolean {
  return !item || parseListMarker(line.text)?.style === item.marker?.style;
}

/** Sets the source of each unchanged line, and returns the changes. */
function matchUnchangedLines(lines: NotesLine[], sourceLines: SourceLine[]): Hunk[] {
  const remainingLines = [...lines];
  const remainingSources = [...sourceLines];
  const hunks: Hunk[] = [];
  let hunk: Hunk = {removedLines: [], addedLines: []};
  for (const change of diffArrays(sourceLines.map(getLineKey), lines.map(getLineKey))) {
    const changedLines = change.removed ? [] : remainingLines.splice(0, change.count);
    const changedSources = change.added ? [] : remainingSources.splice(0, change.count);
    if (change.added || change.removed) {
      hunk.addedLines.push(...changedLines);
      hunk.removedLines.push(...changedSources);
      continue;
    }
    changedLines.forEach((line, index) => (line.source = changedSources[index]));
    hunks.push(hunk);
    hunk = {removedLines: [], addedLines: []};
  }
  return [...hunks, hunk];
}

/** A table cell stays in its position, so its text does not take it along. */
function matchMovedLines(hunks: readonly Hunk[]): void {
  const movableLines = hunks
    .flatMap(hunk => hunk.removedLines)
    .filter(line => line.text !== '' && !findInnermost(line.block.containers, /^table$/));
  const linesByKey = groupBy(movableLines, getLineKey);
  for (const line of hunks.flatMap(hunk => hunk.addedLines)) {
    line.source = linesByKey.get(getLineKey(line))?.shift();
  }
}

/** Pairs the remaining lines of each hunk in order. */
function matchEditedLines(hunks: readonly Hunk[], lines: readonly NotesLine[]): void {
  const usedSources = new Set(lines.map(line => line.source));
  const usedElements = new Set(lines.flatMap(line => line.source?.block.containers[0] ?? []));
  const isPartlyUnchanged = ({block: {containers}}: SourceLine) =>
    containers.some(container => usedElements.has(container));

  for (const hunk of hunks) {
    const addedLines = hunk.addedLines.filter(line => !line.source);
    const removedLines = hunk.removedLines.filter(line => !usedSources.has(line));
    // Text that replaces a whole heading, table or list with a different number of lines is new.
    const candidates =
      removedLines.length === addedLines.length
        ? removedLines
        : removedLines.filter(isPartlyUnchanged);
    for (const line of addedLines) {
      const index = candidates.findIndex(source => canReplace(line, source));
      line.source = candidates.splice(0, index + 1).at(-1);
    }
  }
}

/** Returns the lines of `notes`, each with the line of `blocks` that it comes from. */
export function alignLines(notes: string, blocks: readonly SourceBlock[]): NotesLine[] {
  const lines = notes.split('\n').map(text => ({text}));
  const hunks = matchUnchangedLines(lines, listSourceLines(blocks));
  matchMovedLines(hunks);
  matchEditedLines(hunks, lines);
  return lines;
}
