// Each file in `releases/` is a database as that release wrote it. Add one per release; change none.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sqliteFileIn } from '../src/db/sqlite';
import { listAll, givenFolder, givenServer } from './fixtures';
import { act } from './harness';

const folder = new URL('releases/', import.meta.url);

test.each(readdirSync(folder))('%s opens, and its case can be worked on', async (name) => {
  const DATA_DIR = givenFolder();
  writeFileSync(sqliteFileIn(DATA_DIR), gunzipSync(readFileSync(new URL(name, folder))));
  const { server } = await givenServer({ env: { DATA_DIR } });
  const reporter = await server.signIn('reporter@example.org');
  const [listed] = await listAll(reporter);
  expect(listed).toMatchObject({ title: 'Leaking tap', status: 'done', assigneeName: 'janitor' });

  const { events, photos } = await act(reporter, listed, 'reopened');
  expect(events.map(({ type }) => type)).toEqual([
    'created',
    'accepted',
    'started',
    'completed',
    'reopened',
  ]);
  expect((await sharp(await reporter.ok('GET', `/photos/${photos[0].id}`)).metadata()).width).toBe(
    64,
  );
  expect((await server.signIn('invited@example.org')).member.role).toBe('janitor');
});
