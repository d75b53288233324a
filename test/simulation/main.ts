import {runSimulation} from './runSimulation';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? (process.env.SEED ? 1 : 300));

async function runSeeds() {
  const startTime = performance.now();
  let failureCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed++) {
    await runSimulation(seed).catch(error => {
      failureCount += 1;
      // A single run prints its whole history.
      console.error(RUN_COUNT === 1 ? error : error.message.split('\n')[0]);
    });
  }
  const seconds = Math.round((performance.now() - startTime) / 1000);
  console.log(`${RUN_COUNT} runs from seed ${FIRST_SEED}: ${failureCount} failed, in ${seconds} s`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

// If a run waits forever, Node exits before the result is set.
process.exitCode = 1;
void runSeeds();
