import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { givenSchool } from './fixtures';

const add = (admin, site, name, parentId = null, id = randomUUID()) =>
  admin.send('PUT', `/locations/${id}`, { siteId: site.id, parentId, name });
const change = (admin, node, fields) =>
  admin.send('PUT', `/locations/${node.id}`, { ...node, ...fields });
const importInto = (admin, site, paths) =>
  admin.send('POST', `/sites/${site.id}/locations/import`, { paths });

test('a resent site create answers with the site as it is now', async () => {
  const { admin, reporter, school } = await givenSchool();
  const path = `/sites/${randomUUID()}`;
  expect((await admin.send('PUT', path, { name: 'Annex' })).status).toBe(201);
  const renamed = await admin.ok('PUT', path, { name: 'Gym', archived: true, version: 1 });
  expect(await admin.send('PUT', path, { name: 'Annex' })).toMatchObject({
    status: 200,
    body: renamed,
  });
  expect((await admin.send('PUT', path, { name: 'Other' })).code).toBe('id_taken');
  expect((await admin.send('PUT', path, { name: 'Other', version: 1 })).status).toBe(409);
  expect((await admin.ok('GET', '/sites')).items).toContainEqual(renamed);
  expect((await reporter.ok('GET', '/sites')).items).toMatchObject([{ id: school.site.id }]);
  expect((await reporter.send('GET', `${path}/locations`)).status).toBe(404);
});

test('a tree has four levels, and a node never moves', async () => {
  const { admin, site } = await givenSchool();
  const { body: fourth } = await add(admin, site, 'Cupboard', site.rooms[0].id);
  expect(fourth.level).toBe(4);
  expect((await add(admin, site, 'Cupboard', fourth.parentId, fourth.id)).status).toBe(200);
  expect((await add(admin, site, 'Shelf', fourth.id)).code).toBe('too_deep');
  expect((await change(admin, fourth, { parentId: site.rooms[1].id })).field).toBe('parentId');
});

test('unarchived siblings differ by more than letter case, also when added at once', async () => {
  const { admin, site } = await givenSchool();
  const replies = await Promise.all(
    ['Äng', 'äNG', 'A\u0308ng'].map((name) => add(admin, site, name)),
  );
  expect(replies.map(({ code }) => code).sort()).toEqual(['name_taken', 'name_taken', undefined]);
  const { body: archived } = await change(admin, replies.find(({ code }) => !code).body, {
    archived: true,
  });
  expect((await add(admin, site, 'Äng')).status).toBe(201);
  expect((await change(admin, archived, { archived: false })).code).toBe('name_taken');
});

test('an import reuses nodes, and is all or nothing', async () => {
  const { admin, site } = await givenSchool();
  const paths = [['building a', 'FLOOR 1', 'Room 103'], ['Yard'], [' Yard ']];
  expect((await importInto(admin, site, [...paths, [...'abcde']])).code).toBe('too_deep');
  expect((await importInto(admin, site, [...paths, ['']])).field).toBe('paths');
  expect((await importInto(admin, site, paths)).body).toEqual({ created: 2 });
  expect((await importInto(admin, site, paths)).body).toEqual({ created: 0 });
});

test('the ETag holds until the tree changes, compressed or not', async () => {
  const { admin, site, reporter } = await givenSchool();
  await importInto(
    admin,
    site,
    Array.from({ length: 2500 }, (_, room) => [`Room ${room}`]),
  );
  const read = (headers) => reporter.send('GET', `/sites/${site.id}/locations`, undefined, headers);
  const { headers, body } = await read({ 'accept-encoding': 'br' });
  expect(body.items).toHaveLength(2500 + site.locations.length);
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    'no-store',
  ]);
  const known = { 'if-none-match': headers.get('etag') };
  expect((await read(known)).status).toBe(304);
  const { body: archived } = await change(admin, site.rooms[0], { archived: true });
  expect((await read(known)).body.items).toContainEqual(archived);
});

test('archiving refuses new cases below it, but not repeats, and old cases keep their path', async () => {
  const { admin, site, reporter, school } = await givenSchool();
  const report = school.newCase();
  await reporter.ok('POST', '/cases', report);
  const { body: archived } = await change(admin, site.locations[0], {
    name: 'Old',
    archived: true,
  });
  expect((await reporter.send('POST', '/cases', school.newCase())).code).toBe('location_archived');
  expect(await reporter.send('POST', '/cases', report)).toMatchObject({
    status: 200,
    body: { locationPath: 'Building A › Floor 1 › Room 101' },
  });
  await change(admin, archived, { archived: false });
  expect((await school.report(reporter)).locationPath).toBe('Old › Floor 1 › Room 101');
  await admin.ok('PUT', `/sites/${site.id}`, { name: site.name, archived: true, version: 1 });
  expect((await reporter.send('POST', '/cases', school.newCase())).code).toBe('location_archived');
});
