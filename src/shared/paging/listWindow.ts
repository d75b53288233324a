/** The rows that a window holds before the viewport, and after it. */
export const BUFFER_ROW_COUNT = 40;
/** A window is read again when the viewport is this close to an edge, beyond the mounted rows. */
const EDGE_ITEM_COUNT = 20;
/** The placeholders that are added when more rows precede a window than it has indexes for. */
const RESERVED_ITEM_COUNT = 100;

/** A sorted list with keyset paging, whose consecutive rows form sections. */
export interface RowSource<Row, Section extends string> {
  /** A null `cursor` is the start of the list. */
  selectRowsAfter(cursor: Row | null, limit: number): Promise<Row[]>;
  /** Includes the row at `cursor`, and returns the last row first. */
  selectRowsUpTo(cursor: Row, limit: number): Promise<Row[]>;
  countSectionRowsAfter(cursor: Row): Promise<number>;
  getSection(row: Row): Section;
  /** Must change when the row's sort key does, or the viewport would follow a moved row. */
  getRowKey(row: Row): string;
}

export interface HeadingItem<Section> {
  type: 'heading';
  key: string;
  section: Section;
  /** Includes the section's rows outside the window. */
  rowCount: number;
}

export type WindowItem<Row, Section> =
  HeadingItem<Section> | {type: 'row'; key: string; section: Section; row: Row};

/** The part of a list that is in memory. */
export interface ListWindow<Row, Section> {
  /** The list index of `items[0]`. It is 0 only at the start of the list. */
  startIndex: number;
  items: WindowItem<Row, Section>[];
  hasMoreRows: boolean;
}

export interface WindowRequest<Row> {
  /** The last row above the viewport, and its list index. Null is the start of the list. */
  anchor: {row: Row; index: number} | null;
  visibleItemCount: number;
}

/** The first and the last list index in the viewport. */
interface VisibleRange {
  startIndex: number;
  endIndex: number;
}

export const FIRST_WINDOW_REQUEST = {anchor: null, visibleItemCount: 0};

/** Omits the first section's heading unless `isListStart`, because that section may start earlier. */
function buildItems<Row, Section extends string>(
  source: RowSource<Row, Section>,
  rows: readonly Row[],
  isListStart: boolean,
) {
  const items: WindowItem<Row, Section>[] = [];
  let lastHeading: HeadingItem<Section> | undefined;
  for (const row of rows) {
    const section = source.getSection(row);
    const previousItem = items.at(-1);
    if (previousItem ? previousItem.section !== section : isListStart) {
      lastHeading = {type: 'heading', key: section, section, rowCount: 0};
      items.push(lastHeading);
    }
    if (lastHeading) lastHeading.rowCount += 1;
    items.push({type: 'row', key: source.getRowKey(row), section, row});
  }
  return {items, lastHeading};
}

/**
 * Reads the rows around the viewport. The anchor keeps its index whatever has changed before it, so
 * the visible rows keep their scroll offset. The indexes are corrected at the start of the list.
 */
export async function readListWindow<Row, Section extends string>(
  source: RowSource<Row, Section>,
  {anchor, visibleItemCount}: WindowRequest<Row>,
): Promise<ListWindow<Row, Section>> {
  const limit = visibleItemCount + BUFFER_ROW_COUNT;
  const [rowsBefore, rowsAfter] = await Promise.all([
    anchor ? source.selectRowsUpTo(anchor.row, BUFFER_ROW_COUNT) : [],
    source.selectRowsAfter(anchor?.row ?? null, limit),
  ]);
  const isListStart = rowsBefore.length < BUFFER_ROW_COUNT;
  const {items, lastHeading} = buildItems(
    source,
    [...rowsBefore.reverse(), ...rowsAfter],
    isListStart,
  );

  const lastRow = rowsAfter[limit - 1];
  if (lastRow && lastHeading) lastHeading.rowCount += await source.countSectionRowsAfter(lastRow);
  const hasMoreRows = lastRow !== undefined;
  if (!anchor || isListStart) return {startIndex: 0, items, hasMoreRows};

  const anchorOffset = items.findIndex(
    item => item.type === 'row' && item.row === rowsBefore.at(-1),
  );
  const startIndex = anchor.index - anchorOffset;
  return {startIndex: startIndex > 0 ? startIndex : RESERVED_ITEM_COUNT, items, hasMoreRows};
}

/** `items` has an element for each list index, which is null before the window. */
export function buildWindowRequest<Row>(
  items: readonly (WindowItem<Row, unknown> | null)[],
  {startIndex, endIndex}: VisibleRange,
): WindowRequest<Row> {
  const visibleItemCount = endIndex - startIndex + 1;
  // A viewport that has left the window is approached from the window's first row.
  const searchIndex = Math.max(startIndex - 1, items.findIndex(Boolean));
  const index = items[searchIndex]?.type === 'heading' ? searchIndex - 1 : searchIndex;
  const item = items[index];
  const anchor = startIndex > 0 && item?.type === 'row' ? {row: item.row, index} : null;
  return {anchor, visibleItemCount};
}

export function isNearWindowEdge(
  {startIndex, items, hasMoreRows}: ListWindow<unknown, unknown>,
  range: VisibleRange,
): boolean {
  const isNearStart = startIndex > 0 && range.startIndex < startIndex + EDGE_ITEM_COUNT;
  const isNearEnd = hasMoreRows && range.endIndex >= startIndex + items.length - EDGE_ITEM_COUNT;
  return isNearStart || isNearEnd;
}
