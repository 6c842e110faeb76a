// Serves a small sample school from a folder of its own, made anew each time.
import { rm } from 'node:fs/promises';
import { startServer } from '../e2e/support/server';
import { fillSampleSchool } from './sampleSchool';

const DATA_DIR = 'demo-data';

await rm(DATA_DIR, { recursive: true, force: true });
let isFilled = false;
const server = await startServer({
  env: { DATA_DIR, PORT: process.env.PORT ?? '8080' },
  onLine: (line) => isFilled && console.log(line),
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
await fillSampleSchool(server);
isFilled = true;

console.log(`
The sample school is at ${server.url}
Sign in with one of these addresses. The code is printed here.

  reporter@example.org   reports and follows cases
  janitor@example.org    accepts, plans and completes them
  admin@example.org      runs sites and people
`);
