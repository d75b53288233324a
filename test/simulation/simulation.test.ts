/** @jest-environment node */
import {runSimulation} from './runSimulation';

// `npm run test:simulation` runs many more seeds, outside Jest's slower sandbox.
const SEEDS = Array.from({length: 25}, (_, index) => index + 1);

it.each(SEEDS)('keeps the five guarantees and goes idle with seed %i', async seed => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
