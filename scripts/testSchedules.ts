// Runs the outbox's property test at length: `npm run test:schedules -- [count] [first seed]`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROCESSES = 2;
const SCHEDULES_PER_SEED = 50;

const root = fileURLToPath(new URL('..', import.meta.url));
const [count = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run test:schedules -- [count] [first seed]');
  process.exit(2);
}
const seedsEach = Math.ceil(count / SCHEDULES_PER_SEED / PROCESSES);

async function passes(share: number): Promise<boolean> {
  const vitest = spawn(
    process.execPath,
    ['node_modules/vitest/vitest.mjs', 'run', '--project=device', '--reporter=dot', 'schedules'],
    {
      cwd: root,
      stdio: 'inherit',
      env: {
        ...process.env,
        SCHEDULES: String(seedsEach * SCHEDULES_PER_SEED),
        SEED: String(firstSeed + share * seedsEach),
      },
    },
  );
  const [exitCode] = await once(vitest, 'exit');
  return exitCode === 0;
}

const startedAt = Date.now();
const results = await Promise.all(Array.from({ length: PROCESSES }, (_, share) => passes(share)));
const isSound = results.every(Boolean);
const total = (seedsEach * SCHEDULES_PER_SEED * PROCESSES).toLocaleString('en');
const seconds = Math.round((Date.now() - startedAt) / 1000);
console.log(`${total} schedules in ${seconds} s: ${isSound ? 'none failed' : 'some failed'}`);
process.exitCode = isSound ? 0 : 1;
