import fc from 'fast-check';

import { checkAlways, checkAtRest } from './promises';
import { histories, take } from './steps';
import { createWorld, dispose, heal } from './world';

const numRuns = Number(process.env.SIM_RUNS ?? 300);
const seed = Number(process.env.SIM_SEED ?? 1);

async function live(history) {
  const world = await createWorld();
  try {
    for (const step of history) {
      await take(world, step);
      checkAlways(world);
    }
    await heal(world);
    checkAtRest(world);
  } finally {
    dispose(world);
  }
}

test(
  `no record is lost, doubled or left in dispute in ${numRuns} histories`,
  () => fc.assert(fc.asyncProperty(histories, live), { numRuns, seed }),
  Math.max(120_000, numRuns * 200)
);
