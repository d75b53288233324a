import type {NotesLine} from './alignLines';
import {findInnermost, listSharedContainers, sliceThrough, type Container} from './htmlBlock';
import {parseListMarker, removeListMarker, type ListMarker} from './listMarker';
import type {SourceBlock} from './splitIntoBlocks';

const LIST_TAG = /^[ou]l$/;

/** Consecutive lines of the notes that go into one element. */
export interface LineGroup {
  containers: Container[];
  /** The block that the lines keep or replace. Undefined for an added line. */
  block: SourceBlock | undefined;
  /** Without the marker that an `li` in `containers` supplies. */
  lines: string[];
  /** The inline markup of an unedited line that has left its block. */
  inlineHtml?: string;
}

/** The containers of the lines before and after a line. */
interface Neighbors {
  previous: Container[];
  next: Container[];
}

function removeLists(containers: readonly Container[]): Container[] {
  const listIndex = containers.findIndex(container => LIST_TAG.test(container.tagName));
  return listIndex < 0 ? [...containers] : containers.slice(0, listIndex);
}

/** Returns the cell that takes a line between two lines of one table, with its ancestors. */
function findEnclosingCell({previous, next}: Neighbors): Container[] | null {
  const cell = findInnermost(previous, /^t[dh]$/);
  const table = findInnermost(listSharedContainers(previous, next), /^table$/);
  return cell && table ? sliceThrough(previous, cell) : null;
}

/** Returns a new item beside a neighbor that has the style of `marker`, with its ancestors. */
function createSiblingItem(marker: ListMarker, {previous, next}: Neighbors): Container[] | null {
  for (const containers of [previous, next]) {
    const index = containers.map(container => container.marker?.style).lastIndexOf(marker.style);
    if (index < 0) continue;
    const hasCheckboxes = marker.isChecked !== undefined;
    const attributes: Container['attributes'] = hasCheckboxes ? {'data-type': 'taskItem'} : {};
    return [...containers.slice(0, index), {tagName: 'li', attributes, marker}];
  }
  return null;
}

function createAddedGroup(text: string, neighbors: Neighbors): LineGroup {
  const marker = parseListMarker(text);
  const itemContainers = marker && createSiblingItem(marker, neighbors);
  if (itemContainers) {
    return {containers: itemContainers, block: undefined, lines: [removeListMarker(text)]};
  }
  const sharedContainers = listSharedContainers(neighbors.previous, neighbors.next);
  const item = findInnermost(sharedContainers, /^li$/);
  const containers =
    findEnclosingCell(neighbors) ??
    (item ? sliceThrough(sharedContainers, item) : removeLists(sharedContainers));
  return {containers, block: undefined, lines: [text]};
}

function createGroup({text, source}: NotesLine, neighbors: Neighbors): LineGroup {
  if (!source) return createAddedGroup(text, neighbors);
  const {block, item} = source;
  const isMovedIntoTable =
    !findInnermost(block.containers, /^table$/) && findEnclosingCell(neighbors) !== null;
  // Only the first line of an item reads with its marker.
  const isMovedBelowOwnContent = item !== undefined && neighbors.previous.includes(item);
  if (isMovedIntoTable || isMovedBelowOwnContent) {
    const group = createAddedGroup(text, neighbors);
    const isUnedited = !item && text.trim() !== '' && text === block.lines.join('\n');
    // A paragraph cannot hold an `hr`.
    const keepsMarkup = isUnedited && !block.html.startsWith('<hr');
    return keepsMarkup ? {...group, inlineHtml: block.html} : group;
  }

  if (item) {
    item.marker = parseListMarker(text) ?? undefined;
    return {containers: block.containers, block, lines: [removeListMarker(text)]};
  }
  // A later line of an item would gain the marker if it came first, so it leaves the list.
  const parentItem = findInnermost(block.containers, /^li$/);
  const isDetached = parentItem && !neighbors.previous.includes(parentItem);
  const containers = isDetached ? removeLists(block.containers) : block.containers;
  return {containers, block, lines: [text]};
}

/** Puts a line that has a source into the same elements, and an added line beside its neighbors. */
export function groupLines(lines: readonly NotesLine[]): LineGroup[] {
  const groups: LineGroup[] = [];
  for (const [index, line] of lines.entries()) {
    const previousGroup = groups.at(-1);
    const nextBlock = lines.slice(index + 1).find(({source}) => source)?.source?.block;
    const block = line.source?.block ?? nextBlock;
    if (block && block === previousGroup?.block && !line.source?.item) {
      previousGroup.lines.push(line.text);
      continue;
    }
    const neighbors = {
      previous: previousGroup?.containers ?? [],
      next: nextBlock?.containers ?? [],
    };
    groups.push(createGroup(line, neighbors));
  }
  return groups;
}
