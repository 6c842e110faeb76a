import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY } from '../src/time';
import { fakeClock, listAll, meOf, givenFolder, givenSchool, givenServer } from './fixtures';
import { act, upload } from './harness';
import { noisyJpeg, plainJpeg } from './images';

const ask = (person) => person.send('POST', '/deletion-requests');

test('after 7 days the member is "Former member", and their address can start afresh', async () => {
  const { server, clock, school, admin, janitor, reporter } = await givenSchool();
  const own = await school.report(janitor);
  const { body: photo } = await upload(janitor, own.id, await plainJpeg());
  const held = await act(janitor, await school.report(reporter), 'accepted');
  const discussed = await act(janitor, await school.report(reporter), 'commented', {
    text: 'Seen',
  });
  const untouched = await school.report(reporter);
  const { status, body: request } = await ask(janitor);
  expect([status, await ask(janitor)]).toMatchObject([201, { status: 200, body: request }]);
  const before = await listAll(admin);

  clock.advance(7 * DAY - 1);
  await server.runJobs();
  expect((await meOf(janitor)).deletionRequest).toEqual(request);
  clock.advance(1);
  await server.runJobs();
  await server.runJobs();

  expect((await janitor.send('GET', '/me')).status).toBe(401);
  expect((await admin.send('GET', `/photos/${photo.id}`)).status).toBe(404);
  expect((await admin.ok('GET', '/members')).items).toHaveLength(2);
  for (const { id, updatedAt } of before) {
    const after = await admin.ok('GET', `/cases/${id}`);
    expect(after.updatedAt > updatedAt).toBe(id !== untouched.id);
    expect(JSON.stringify(after)).not.toContain(janitor.member.displayName);
  }
  const listed = new Map((await listAll(admin)).map((one) => [one.id, one]));
  expect(listed.get(own.id).reporterName).toBe('Former member');
  expect(listed.get(held.id)).toMatchObject({ status: 'open', assigneeId: null, version: 3 });
  const { events } = await admin.ok('GET', `/cases/${discussed.id}`);
  expect(events[1]).toMatchObject({ actorName: 'Former member', text: 'Seen' });
  expect((await server.signIn(janitor.email)).member).toBeNull();
  expect(server.errors).toEqual([]);
});

test('an administrator hands over first, and one who is leaving does not count', async () => {
  const { admin, school } = await givenSchool();
  expect((await ask(admin)).code).toBe('last_admin');
  const other = await school.join('admin');
  const replies = await Promise.all([ask(admin), ask(other)]);
  expect(replies.map(({ code }) => code).sort()).toEqual(['last_admin', undefined]);
});

test("the only active member's request erases the organization, which nobody joins meanwhile", async () => {
  const { server, clock, school, admin, janitor, reporter } = await givenSchool();
  await upload(reporter, (await school.report(reporter)).id, await plainJpeg());
  const invite = { email: 'late@example.org', role: 'janitor' };
  await admin.ok('POST', '/invites', invite);
  for (const { id } of [janitor, reporter])
    await admin.ok('PUT', `/members/${id}`, { version: 1, active: false });
  expect((await meOf(admin)).soleMember).toBe(true);
  expect((await ask(admin)).status).toBe(201);

  expect(await admin.ok('GET', '/invites')).toEqual({ items: [] });
  expect((await admin.send('POST', '/invites', invite)).status).toBe(403);
  expect(
    (await admin.send('PUT', `/members/${janitor.id}`, { version: 2, active: true })).status,
  ).toBe(403);
  clock.advance(7 * DAY);
  await server.runJobs();
  const { read } = server.context.database;
  for (const { name } of await read.introspection.getTables()) {
    if (name !== 'migrations')
      expect(await read.selectFrom(name).selectAll().execute(), name).toEqual([]);
  }
});

test("names, addresses and photos are nowhere in SQLite's files, also after downtime", async () => {
  const env = { DATA_DIR: givenFolder() };
  const { now, advance } = fakeClock();
  const { server } = await givenServer({ env, now });
  const school = await server.foundSchool();
  const traces = [];
  const people = [];
  for (let index = 0; index < 30; index++) people.push(await school.join('reporter'));
  for (const [index, person] of people.entries()) {
    const displayName = `Name ${person.id.slice(0, 8)} ${'x'.repeat(index % 90)}`.trim();
    await person.ok('PUT', '/me', { version: 1, displayName });
    const photo = await upload(
      person,
      (await school.report(person)).id,
      await noisyJpeg(24 + (index % 40), 32),
    );
    if (index % 3 === 0) continue;
    const bytes = await person.ok('GET', `/photos/${photo.body.id}`);
    traces.push(person.member.displayName, displayName.slice(0, 13), bytes.subarray(-40));
    await ask(person);
  }
  const foundTraces = () => {
    const files = readdirSync(env.DATA_DIR).map((name) => readFileSync(join(env.DATA_DIR, name)));
    return traces.filter((trace) => files.some((file) => file.includes(trace)));
  };
  await server.close();
  expect(foundTraces().length).toBeGreaterThan(traces.length * 0.9);

  advance(8 * DAY);
  await givenServer({ env, now });
  expect(foundTraces()).toEqual([]);
}, 90_000);
