import {runAlertSimulation} from './runAlertSimulation';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 1);
const SEEDS = Array.from({length: RUN_COUNT}, (_, index) => FIRST_SEED + index);
const TIMEOUT_MS = 900_000;

describe.each(['android', 'ios'] as const)('90 days on %s', operatingSystem => {
  it.each(SEEDS)(
    'misses no first alert, doubles none, and fires none for a closed occurrence (seed %i)',
    async seed => {
      const {violations, deliveryCount} = await runAlertSimulation(operatingSystem, seed);
      expect(violations).toEqual([]);
      expect(deliveryCount).toBeGreaterThan(2000);
    },
    TIMEOUT_MS,
  );
});
