// Runs under `npm run test:postgres`.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../src/db/backup';
import { readStorage } from '../src/settings';
import { DAY, MINUTE } from '../src/time';
import { startCluster } from './cluster';
import { POSTGRES_URL, createPostgresDatabase, queryPostgres } from './databases';
import { fakeClock, listAll, givenFolder, givenServer, givenSocket } from './fixtures';
import { act, clientOf, upload } from './harness';
import { plainJpeg } from './images';

/** Two instances that start together on an empty database. */
async function givenPair(DATABASE_URL, options) {
  const clock = fakeClock();
  const [one, two] = await Promise.all(
    [1, 2].map(
      async () => (await givenServer({ env: { DATABASE_URL }, now: clock.now, ...options })).server,
    ),
  );
  const school = await one.foundSchool();
  const reporter = await school.join('reporter');
  const runJobs = () => Promise.all([one.runJobs(), two.runJobs()]);
  return { one, two, clock, school, reporter, admin: school.admin, runJobs };
}

describe.runIf(POSTGRES_URL)('two instances', () => {
  const newDatabase = () => createPostgresDatabase(POSTGRES_URL);

  test('share sign-in limits, live updates and sign-outs', async () => {
    const { one, two, school, admin, reporter } = await givenPair(await newDatabase());
    const asked = await Promise.all(
      [one, two, one, two, one, two, one, two].map(({ guest }) =>
        guest.send('POST', '/auth/request-code', { email: 'anna@example.org' }),
      ),
    );
    expect(asked.filter(({ status }) => status === 204)).toHaveLength(5);

    const { socket, payloadsOf } = await givenSocket(two.url, reporter.token);
    const subject = await school.report(reporter);
    const elsewhere = clientOf(two.url, reporter.token);
    await listAll(elsewhere);
    await act(admin, subject, 'accepted');
    await admin.ok('PUT', '/me', { version: 1, displayName: 'Office' });
    expect(await listAll(elsewhere)).toMatchObject([{ assigneeName: 'Office' }]);
    await expect
      .poll(() => payloadsOf('case.changed'))
      .toMatchObject([{ version: 1 }, { version: 2 }]);
    await expect.poll(() => payloadsOf('push')).toHaveLength(1);
    await reporter.ok('POST', '/auth/sign-out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('send each push and mail once, and complete a deletion once', async () => {
    const { one, two, clock, school, admin, reporter, runJobs } = await givenPair(
      await newDatabase(),
      { onMail() {} },
    );
    const both = [reporter, clientOf(two.url, reporter.token)];
    await Promise.all(
      Array.from({ length: 20 }, (_, n) => school.report(both[n % 2], { priority: 'urgent' })),
    );
    await runJobs();
    const pushes = [...one.lines, ...two.lines].filter((line) => line.startsWith('Push to'));
    expect([pushes.length, new Set(pushes).size]).toEqual([20, 20]);
    clock.advance(2 * MINUTE);
    await runJobs();
    const mails = [...one.mails, ...two.mails].filter(({ subject }) => subject.includes('updates'));
    expect(mails).toMatchObject([{ to: admin.email, subject: '20 updates on your cases' }]);

    await reporter.ok('POST', '/deletion-requests');
    clock.advance(7 * DAY);
    await runJobs();
    const erasedAt = clock.now().toISOString();
    const erased = { reporterName: 'Former member', updatedAt: erasedAt };
    expect(await listAll(admin)).toMatchObject(Array(20).fill(erased));
    expect([...one.errors, ...two.errors]).toEqual([]);
  });

  test('survive restarts of the database', async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const { one, two, school, reporter } = await givenPair(cluster.url);
    const { heard } = await givenSocket(two.url, reporter.token);
    for (let restart = 0; restart < 2; restart++) {
      await cluster.restart(async () => {
        expect((await one.guest.send('GET', '/health')).status).toBe(503);
        expect((await reporter.send('GET', '/cases')).status).toBe(503);
      });
      heard.length = 0;
      const hearsAgain = () => school.report(reporter).then(() => heard.length > 0);
      await expect.poll(hearsAgain, { timeout: 20_000, interval: 300 }).toBe(true);
    }
  }, 90_000);

  test('a backup restores with pg_restore, and a newer database is refused', async () => {
    const DATABASE_URL = await newDatabase();
    const { school, admin } = await givenPair(DATABASE_URL);
    const { body: photo } = await upload(admin, (await school.report(admin)).id, await plainJpeg());
    const file = join(givenFolder(), 'copy.dump');
    await backUp(readStorage({ DATABASE_URL }), file);

    const env = { DATABASE_URL: await newDatabase() };
    execFileSync('pg_restore', ['--no-owner', `--dbname=${env.DATABASE_URL}`, file]);
    const restored = clientOf((await givenServer({ env })).server.url, admin.token);
    expect(await restored.ok('GET', `/photos/${photo.id}`)).toEqual(
      await admin.ok('GET', `/photos/${photo.id}`),
    );
    await queryPostgres(env.DATABASE_URL, 'insert into migrations values (999)');
    await expect(givenServer({ env })).rejects.toThrow('newer release');
  });
});
