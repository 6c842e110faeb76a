import { readFileSync } from 'node:fs';
import { CompiledQuery } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../src/auth/hash';
import { compilePageQuery } from '../src/cases/pageQuery';
import { prepared } from '../src/db/prepared';
import { openSqlite, sqliteFileIn } from '../src/db/sqlite';
import { givenFolder } from './fixtures';

const addUser = prepared((db, user) => db.insertInto('users').values(user));
const removeUser = prepared((db, { id }) => db.deleteFrom('users').where('id', '=', id));

async function givenDatabase() {
  const file = sqliteFileIn(givenFolder());
  const database = await openSqlite(file);
  onTestFinished(database.close);
  const userIds = async () =>
    (await database.read.selectFrom('users').select('id').orderBy('id').execute()).map(
      ({ id }) => id,
    );
  return { file, database, userIds };
}

test('of writes that share a commit, a failed one leaves nothing and the others stand', async () => {
  const { database, userIds } = await givenDatabase();
  const effects = [];
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((id) =>
      database.write(async ({ db, afterCommit }) => {
        await addUser(db, { id, email: id });
        afterCommit(() => effects.push(id));
        expect(await userIds()).toEqual([]);
        if (id === 'b') throw new Error('Refused');
      }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect([await userIds(), effects]).toEqual([
    ['a', 'c'],
    ['a', 'c'],
  ]);
});

test('a scrub clears the copies of a row that moving it between pages left behind', async () => {
  const { file, database, userIds } = await givenDatabase();
  const users = Array.from({ length: 30_000 }, (_, n) => ({
    id: `${n}`,
    email: `<${sha256(`${n}`).slice(0, 20)}>`,
  }));
  const leaving = users.filter((_, n) => n % 5 < 3);
  await database.write(async ({ db }) => {
    for (const user of users) await addUser(db, user);
    for (const user of leaving) await removeUser(db, user);
  });
  await database.scrub();
  const inFile = new Set(readFileSync(file, 'latin1').match(/<[\w-]{20}>/g));
  expect(leaving.filter(({ email }) => inFile.has(email))).toEqual([]);
  expect([inFile.size, (await userIds()).length]).toEqual([12_000, 12_000]);
});

const DAY_RANGE = { plannedFrom: '2030-03-04', plannedTo: '2030-03-05' };

test.each([
  ['admin', {}, ['age']],
  ['admin', { status: ['done'], priority: 'low' }, ['organization']],
  ['admin', { status: ['open', 'accepted', 'planned', 'on_hold', 'done'] }, ['organization']],
  ['admin', { site: 'a', unscheduled: true }, ['site']],
  ['admin', { assignee: 'other', site: 'a' }, ['assignee']],
  ['admin', DAY_RANGE, ['organization']],
  ['admin', { ...DAY_RANGE, isByDay: true }, ['day']],
  ['admin', { ...DAY_RANGE, status: ['planned'], isByDay: true }, ['day']],
  ['janitor', {}, ['site', 'assignee', 'reporter']],
  ['janitor', { ...DAY_RANGE, assignee: 'me', isByDay: true }, ['day']],
  ['reporter', { assignee: 'other', site: 'a' }, ['reporter']],
])("the %s's list with %o is read from the indexes by %o", async (role, filter, indexes) => {
  const { read } = (await givenDatabase()).database;
  const person = { id: 'me', orgId: 'ours', role, siteIds: ['a', 'b'], active: true };
  const { sql, parameters } = compilePageQuery(read, person, { limit: 50, ...filter });
  const { rows } = await read.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, parameters),
  );
  const used = rows.flatMap(
    ({ detail }) => /^SEARCH cases .*cases_by_(\w+)/.exec(detail)?.[1] ?? [],
  );
  expect(used).toEqual(indexes);
  for (const { detail } of rows)
    expect(detail).toMatch(/^(?!SEARCH)|cases_by_(age|day)|status=\? AND priority=\?/);
});
