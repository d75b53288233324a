import {
  buildWindowRequest,
  FIRST_WINDOW_REQUEST,
  isNearWindowEdge,
  readListWindow,
} from '../listWindow';

const VISIBLE_ITEM_COUNT = 12;
const SECTION_SIZE = 50;

const buildRange = (start, end) => Array.from({length: end - start}, (_, index) => start + index);
const getSection = row => `section ${Math.floor(row / SECTION_SIZE)}`;

/** A viewport over the sorted numbers in `rows`, which a test may replace. */
async function createList(rows) {
  const source = {
    selectRowsAfter: async (cursor, limit) =>
      list.rows.filter(row => cursor === null || row > cursor).slice(0, limit),
    selectRowsUpTo: async (cursor, limit) =>
      list.rows
        .filter(row => row <= cursor)
        .slice(-limit)
        .reverse(),
    countSectionRowsAfter: async cursor =>
      list.rows.filter(row => row > cursor && getSection(row) === getSection(cursor)).length,
    getSection,
    getRowKey: String,
  };
  const getRange = () => ({
    startIndex: list.scrollIndex,
    endIndex: list.scrollIndex + VISIBLE_ITEM_COUNT - 1,
  });
  const getData = () => [...Array(list.window.startIndex).fill(null), ...list.window.items];
  const list = {
    rows,
    scrollIndex: 0,
    window: null,
    listVisibleKeys: () =>
      getData()
        .slice(list.scrollIndex, list.scrollIndex + VISIBLE_ITEM_COUNT)
        .map(item => item?.key),
    /** Holds the first visible key still, as FlashList does. */
    async refresh() {
      const [firstKey] = list.listVisibleKeys();
      list.window = await readListWindow(source, buildWindowRequest(getData(), getRange()));
      const index = getData().findIndex(item => firstKey && item?.key === firstKey);
      if (index >= 0 && list.scrollIndex > 0) list.scrollIndex = index;
    },
    async scrollBy(itemCount) {
      list.scrollIndex += itemCount;
      while (isNearWindowEdge(list.window, getRange())) await list.refresh();
    },
    /** Scrolls an item at a time, and returns each first visible key. */
    async scrollUntil(targetKey, step) {
      const keys = [list.listVisibleKeys()[0]];
      while (keys.at(-1) !== targetKey) {
        await list.scrollBy(step);
        keys.push(list.listVisibleKeys()[0]);
        if (!keys.at(-1)) throw new Error(`No item at scrollIndex=${list.scrollIndex}`);
      }
      return keys;
    },
  };
  list.window = await readListWindow(source, FIRST_WINDOW_REQUEST);
  return list;
}

function listExpectedKeys(rows) {
  return rows.flatMap((row, index) =>
    getSection(row) === getSection(rows[index - 1])
      ? [String(row)]
      : [getSection(row), String(row)],
  );
}

async function createScrolledList(rows = buildRange(0, 1000)) {
  const list = await createList(rows);
  await list.scrollUntil('520', 1);
  return list;
}

it('shows each heading and row once on the way down', async () => {
  const list = await createList(buildRange(0, 300));

  expect(await list.scrollUntil('299', 1)).toEqual(listExpectedKeys(list.rows));
});

it.each([
  ['nothing changed', buildRange(0, 1000)],
  ['rows were removed above', buildRange(200, 1000)],
  ['rows were added above', buildRange(-300, 1000)],
])('shows each heading and row once on the way up after %s', async (_name, rows) => {
  const list = await createScrolledList();
  list.rows = rows;
  await list.refresh();

  const keys = await list.scrollUntil(getSection(rows[0]), -1);

  expect(keys.reverse()).toEqual(listExpectedKeys(rows.filter(row => row <= 520)));
});

it('keeps the index of the visible rows when rows above them are removed', async () => {
  const list = await createScrolledList();
  const {scrollIndex} = list;
  list.rows = list.rows.filter(row => row >= 520 || row % 2 === 0);

  await list.refresh();

  expect(list.scrollIndex).toBe(scrollIndex);
});

it('moves the next row up when the first visible row is removed', async () => {
  const list = await createScrolledList();
  list.rows = list.rows.filter(row => row !== 520);

  await list.refresh();

  expect(list.listVisibleKeys()[0]).toBe('521');
});

it('catches up with a viewport that has left the window', async () => {
  const list = await createScrolledList(buildRange(0, 600));

  await list.scrollBy(-4 * (SECTION_SIZE + 1));

  expect(list.listVisibleKeys()[0]).toBe('320');
});

it('returns to the top in one read', async () => {
  const list = await createScrolledList();
  list.scrollIndex = 0;

  await list.refresh();

  expect(list.listVisibleKeys()[0]).toBe('section 0');
});

it('counts the rows of a section that continues past the window', async () => {
  const list = await createList(buildRange(40, 1000));

  const headings = list.window.items.filter(item => item.type === 'heading');

  expect(headings.map(heading => heading.rowCount)).toEqual([10, SECTION_SIZE]);
});
