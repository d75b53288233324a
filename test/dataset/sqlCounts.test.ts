import {createSeededDevice} from './createSeededDevice';
import {measureAction, USE_CASE_ACTIONS} from './useCaseActions';

const SEED = 1;

let smallerDevice;
let largerDevice;

// Both datasets fill the first page of a list, and the alert plan.
beforeAll(async () => {
  smallerDevice = await createSeededDevice({reminderCount: 1000, completionCount: 5000}, SEED);
  largerDevice = await createSeededDevice({reminderCount: 10_000, completionCount: 50_000}, SEED);
}, 180_000);

describe.each(Object.entries(USE_CASE_ACTIONS))('%s, with ten times the data', (_name, action) => {
  let smallerCounts;
  let largerCounts;

  beforeAll(async () => {
    smallerCounts = await measureAction(smallerDevice, action);
    largerCounts = await measureAction(largerDevice, action);
  });

  it('runs no more statements', () => {
    expect(largerCounts.statementCount).toBeLessThanOrEqual(smallerCounts.statementCount);
  });

  it('returns no more rows', () => {
    expect(largerCounts.returnedRowCount).toBeLessThanOrEqual(smallerCounts.returnedRowCount);
  });
});
