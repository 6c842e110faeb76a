// Runs the server's tests on a temporary PostgreSQL cluster. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/test/cluster';

const cluster = await startCluster();
// Ctrl-C reaches Vitest too. This process stays, to remove the cluster.
process.on('SIGINT', () => {});
const { status } = spawnSync(
  'npx',
  ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: cluster.url } },
);
await cluster.remove();
process.exitCode = status ?? 1;
