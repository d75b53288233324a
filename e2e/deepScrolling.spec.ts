import type {Page} from '@playwright/test';
import {DateTime} from 'luxon';
import {expect, test, type AppDriver} from './support';

const ROW_COUNT = 400;
const SCROLL_STEP = 400;
const MIN_ROW_HEIGHT = 48;
const START = DateTime.fromISO('2027-01-11T09:00');

/** Every third title wraps, so that a row at the wrong index has the wrong height. */
const buildTitle = (index: number) =>
  `Item ${index} ${index % 3 === 0 ? 'with a title that is long enough to need a second line' : ''}`.trim();

/** Item 200 is the first that is not overdue, and one more becomes overdue each minute. */
function buildActiveSeed(index: number) {
  const due = START.plus({minutes: index - 199});
  const title = buildTitle(index);
  const dueTime = due.toFormat('HH:mm');
  return {id: `id-${index}`, title, dueDate: due.toISODate(), dueTime, alertEnabled: false};
}

function buildHistorySeed(index: number) {
  const completedAt = START.minus({hours: index * 3}).toFormat("yyyy-MM-dd'T'HH:mm");
  return {id: `id-${index}`, title: buildTitle(index), completedAt};
}

const buildRange = (start: number, end: number) =>
  Array.from({length: end - start}, (_, index) => start + index);

const getRows = (page: Page) => page.getByRole('button', {name: /^Item \d+/});
const getRow = (page: Page, number: number) =>
  page.getByRole('button', {name: new RegExp(`^Item ${number}\\b`)});

/** Scrolls by `distance` pixels, and returns the rows in the viewport from the top down. */
function readVisibleRows(page: Page, distance = 0) {
  return page.evaluate(async scrollDistance => {
    // A row that a locator has resolved can be unmounted before this runs.
    let list = document.querySelector('[role=button][aria-label^=Item]');
    while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    if (!list) return [];
    list.scrollTop += scrollDistance;
    // The preview reports the end of a scroll after 100 ms.
    await new Promise(resolve => setTimeout(resolve, 150));
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1)
      await new Promise(requestAnimationFrame);
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[role=button][aria-label^=Item]')]
      .map(row => ({number: Number(row.ariaLabel.match(/\d+/)), box: row.getBoundingClientRect()}))
      .filter(({box}) => box.bottom > viewport.top + 1 && box.top < viewport.bottom - 1)
      .map(({number, box}) => ({number, top: Math.round(box.top)}))
      .sort((first, second) => first.top - second.top);
  }, distance);
}

/** Returns the visible rows of each step, until row `number` is among them. */
async function scrollToRow(page: Page, number: number) {
  const steps = [await readVisibleRows(page)];
  const distance = number < steps[0][0].number ? -SCROLL_STEP : SCROLL_STEP;
  while (!steps.at(-1).some(row => row.number === number)) {
    steps.push(await readVisibleRows(page, distance));
  }
  return steps;
}

/** Scrolls down too fast for the list to measure each row, until the last row is visible. */
async function flingToEnd(page: Page) {
  await getRows(page).evaluateAll(
    async ([firstRow], lastTitle) => {
      let list: Element = firstRow;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      while (!list.textContent.includes(lastTitle)) {
        list.scrollTop += 3000;
        await new Promise(requestAnimationFrame);
      }
    },
    buildTitle(ROW_COUNT - 1),
  );
}

/** Returns the most pixels by which a row strayed from its step. The last step can be short. */
function getLargestJump(steps: {number: number; top: number}[][]) {
  const jumps = steps.slice(1, -1).flatMap((rows, stepIndex) =>
    rows.map(({number, top}) => {
      const previous = steps[stepIndex].find(row => row.number === number);
      return previous ? Math.abs(Math.abs(top - previous.top) - SCROLL_STEP) : 0;
    }),
  );
  return Math.max(...jumps);
}

const listRowNumbers = (steps: {number: number}[][]) => [
  ...new Set(steps.flat().map(row => row.number)),
];

/** Deletes rows outside the screens, as a sync does. */
async function deleteRows({page}: AppDriver, numbers: number[]) {
  await page.evaluate(
    async ids => {
      const {services} = await window.preview.runtime.getSession();
      await services.commitChange(async transaction => {
        for (const id of ids) await transaction.execute('DELETE FROM reminders WHERE id = ?', [id]);
      });
    },
    numbers.map(number => `id-${number}`),
  );
}

async function countMinuteRefresh(app: AppDriver) {
  await app.page.evaluate(() => window.preview.platform.sqlDriver.resetCounters());
  await app.advanceClock(60_000);
  await readVisibleRows(app.page);
  return app.page.evaluate(() => window.preview.platform.sqlDriver.getCounters());
}

async function openList(app: AppDriver, tab: 'Active' | 'History', buildSeed) {
  await app.open({reminders: buildRange(0, ROW_COUNT).map(buildSeed)});
  await app.pauseClock();
  await app.openTab(tab);
  await expect(getRow(app.page, 0)).toBeInViewport();
}

for (const [tab, buildSeed] of [
  ['Active', buildActiveSeed],
  ['History', buildHistorySeed],
] as const) {
  test.describe(tab, () => {
    test.beforeEach(({app}) => openList(app, tab, buildSeed));

    test('scrolls down through each row without a jump', async ({page}) => {
      const steps = await scrollToRow(page, ROW_COUNT - 1);

      expect(listRowNumbers(steps)).toEqual(buildRange(0, ROW_COUNT));
      expect(getLargestJump(steps)).toBe(0);
    });

    test('scrolls back up without a jump', async ({page}) => {
      await scrollToRow(page, 150);

      expect(getLargestJump(await scrollToRow(page, 0))).toBe(0);
    });

    test('scrolls back up through each row but those deleted meanwhile', async ({app, page}) => {
      await scrollToRow(page, 150);
      await deleteRows(app, buildRange(50, 67));

      const steps = await scrollToRow(page, 0);

      const numbers = listRowNumbers([...steps].reverse()).filter(number => number < 150);
      expect(numbers).toEqual([...buildRange(0, 50), ...buildRange(67, 150)]);
      // In a browser, FlashList drops the first of two offset corrections in one frame.
      expect(getLargestJump(steps)).toBeLessThan(MIN_ROW_HEIGHT);
    });

    test('fills the viewport after a fling past the loaded rows', async ({page}) => {
      const steps = await scrollToRow(page, 200);

      await readVisibleRows(page, -20 * SCROLL_STEP);

      await expect.poll(() => readVisibleRows(page)).toEqual(steps.at(-21));
    });

    test('reads as much each minute at row 300 as at row 100', async ({app, page}) => {
      await scrollToRow(page, 100);
      const earlyCounts = await countMinuteRefresh(app);
      await scrollToRow(page, 300);

      const lateCounts = await countMinuteRefresh(app);

      expect(lateCounts.statementCount).toBe(earlyCounts.statementCount);
      expect(lateCounts.returnedRowCount / earlyCounts.returnedRowCount).toBeLessThan(1.1);
    });

    test('holds the rows still when one above them is deleted', async ({app, page}) => {
      const rows = (await scrollToRow(page, 100)).at(-1);

      await deleteRows(app, [rows[0].number - 2]);

      expect(await readVisibleRows(page)).toEqual(rows);
    });

    test('keeps its position through a change on another tab', async ({app, page}) => {
      const rows = (await scrollToRow(page, 100)).at(-1);
      await app.openTab('Settings');
      await deleteRows(app, [3]);
      await app.advanceClock(60_000);

      await app.openTab(tab);

      expect(await readVisibleRows(page)).toEqual(rows);
    });

    test('keeps its position through a change while a reminder is open', async ({app, page}) => {
      const rows = (await scrollToRow(page, 100)).at(-1);
      await getRow(page, rows[3].number).click();
      await deleteRows(app, [3]);
      await app.advanceClock(60_000);

      await page.getByRole('button', {name: 'Back'}).click();

      expect(await readVisibleRows(page)).toEqual(rows);
    });

    test('returns to the top on a second tap of its tab', async ({app, page}) => {
      await scrollToRow(page, 150);

      await app.openTab(tab);

      await expect(getRow(page, 0)).toBeInViewport();
    });

    test('returns to the top past rows that a fling skipped', async ({app, page}) => {
      await flingToEnd(page);
      await app.seedReminders(buildRange(-300, 0).map(buildSeed));

      await app.openTab(tab);

      await expect(page.getByRole('button', {name: /^Item -300\b/})).toBeInViewport();
    });

    test('starts a search at its first match', async ({page}) => {
      await scrollToRow(page, 150);
      if (tab === 'Active') await page.getByRole('button', {name: 'Search'}).click();

      await page.getByRole('searchbox').fill('item');

      await expect(getRow(page, 0)).toBeInViewport();
    });
  });
}

test.describe('deep in the Active list', () => {
  test.beforeEach(({app}) => openList(app, 'Active', buildActiveSeed));

  test('a completion moves only the rows below it', async ({page}) => {
    const rows = (await scrollToRow(page, 100)).at(-1);

    await page.getByRole('checkbox', {name: buildTitle(rows[3].number)}).click();

    await expect
      .poll(async () => (await readVisibleRows(page)).slice(0, 4))
      .toEqual([...rows.slice(0, 3), {number: rows[4].number, top: rows[3].top}]);
  });

  test('Undo puts a deleted row back at its position', async ({app, page}) => {
    const rows = (await scrollToRow(page, 100)).at(-1);
    await app.swipeLeft(getRow(page, rows[3].number));
    await expect(getRow(page, rows[3].number)).toBeHidden();

    await page.getByRole('button', {name: 'Undo'}).click();

    await expect.poll(() => readVisibleRows(page)).toEqual(rows);
  });

  test('the rows stay still when the Today heading passes above them', async ({app, page}) => {
    const rows = (await scrollToRow(page, 230)).at(-1);

    await app.advanceClock((rows[0].number - 202) * 60_000);

    expect(await readVisibleRows(page)).toEqual(rows);
  });

  test('the viewport does not follow a row that moves to tomorrow', async ({page}) => {
    const rows = (await scrollToRow(page, 380)).at(-1);
    await getRow(page, rows[0].number).scrollIntoViewIfNeeded();
    await getRow(page, rows[0].number).click({delay: 900});

    await page.getByRole('button', {name: /^Tomorrow/}).click();

    await expect(getRow(page, rows[0].number)).not.toBeInViewport();
    await expect(getRow(page, rows[1].number)).toBeInViewport();
  });
});

test('a group that is added at the top of a long list comes into view', async ({app, page}) => {
  await app.open({reminders: buildRange(200, 300).map(buildActiveSeed)});
  await expect(getRow(page, 200)).toBeInViewport();

  await app.seedReminders([buildActiveSeed(0)]);

  await expect(getRow(page, 0)).toBeInViewport({ratio: 1});
});
