// Random days in the life of two phones. SCHEDULES and SEED choose how many, and which.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startBackend } from '../../test/services/backend';
import { Run } from '../../test/services/schedules/run';
import { schedule } from '../../test/services/schedules/steps';
import { World } from '../../test/services/world';

const SCHEDULES_PER_SEED = 50;
const firstSeed = Number(process.env.SEED ?? 1);
const seeds = Array.from(
  { length: Math.ceil(Number(process.env.SCHEDULES ?? 200) / SCHEDULES_PER_SEED) },
  (_, index) => firstSeed + index,
);

it.for(seeds)(
  'applies each action once and in order, or still shows it (seed %i)',
  { timeout: 300_000 },
  async (seed) => {
    const backend = await startBackend();
    const outcomes = new Set<string>();
    const promise = fc.asyncProperty(schedule, async (steps) => {
      const run = new Run(await World.create(backend));
      for (const outcome of await run.play(steps)) outcomes.add(outcome);
    });
    await fc
      .assert(promise, {
        seed,
        numRuns: SCHEDULES_PER_SEED,
        interruptAfterTimeLimit: 240_000,
        markInterruptAsFailure: true,
      })
      .finally(backend.close);
    expect([...outcomes]).toEqual(expect.arrayContaining(['applied', 'shown']));
  },
);
