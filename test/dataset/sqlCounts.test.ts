import {createSeededDevice} from './createSeededDevice';
import {measureAction, USE_CASE_ACTIONS} from './useCaseActions';

const SEED = 1;
/** The rows of the alert plan vary with the times of day in a dataset. */
const MAX_ROW_GROWTH = 1.25;

let smallerDevice;
let largerDevice;

// Both datasets fill each page of a list and of the alert plan.
beforeAll(async () => {
  smallerDevice = await createSeededDevice({reminderCount: 5000, completionCount: 5000}, SEED);
  largerDevice = await createSeededDevice({reminderCount: 20_000, completionCount: 20_000}, SEED);
}, 180_000);

describe.each(Object.entries(USE_CASE_ACTIONS))('%s, with four times the data', (_name, action) => {
  let smallerCounts;
  let largerCounts;

  beforeAll(async () => {
    smallerCounts = await measureAction(smallerDevice, action);
    largerCounts = await measureAction(largerDevice, action);
  });

  it('runs no more statements', () => {
    expect(largerCounts.statementCount).toBeLessThanOrEqual(smallerCounts.statementCount);
  });

  it('returns about as many rows', () => {
    expect(largerCounts.returnedRowCount).toBeLessThanOrEqual(
      smallerCounts.returnedRowCount * MAX_ROW_GROWTH,
    );
  });
});
