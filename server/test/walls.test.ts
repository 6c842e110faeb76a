// Walks the OpenAPI document, so that a new route cannot be forgotten.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenSchool } from './fixtures';
import { upload } from './harness';
import { plainJpeg } from './images';

const jpeg = await plainJpeg();

/** For each route: who may call it, and a valid call that names this school's records. */
async function givenCalls() {
  const world = await givenSchool();
  const { server, school, admin, janitor, reporter, site } = world;
  const subject = await school.report(reporter);
  const { body: photo } = await upload(reporter, subject.id, jpeg);
  const invitation = { email: 'new@example.org', role: 'janitor', siteIds: [site.id] };
  const invite = await admin.ok('POST', '/invites', invitation);
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('file', new Blob([jpeg]), 'photo.jpg');
  const assignment = { id: randomUUID(), type: 'assigned', version: 1, assigneeId: janitor.id };

  const calls = {
    'GET /health': { by: 'anyone' },
    'GET /openapi.json': { by: 'anyone' },
    'POST /auth/request-code': { by: 'anyone', body: { email: 'x@example.org' } },
    'POST /auth/verify': { by: 'anyone', body: { email: 'x@example.org', code: '1' } },
    'GET /me': { by: 'deactivated' },
    'POST /deletion-requests': { by: 'deactivated' },
    'POST /auth/sign-out': { by: 'deactivated' },
    'PUT /me': { body: { version: 1, displayName: 'Name', notifications: { urgent: true } } },
    'PUT /me/push-token': { body: { token: 'device' } },
    'POST /organizations': { body: { name: 'Name', siteName: 'Site', language: 'en' } },
    'GET /sites': {},
    'PUT /sites/{id}': { by: 'admin', id: site.id, body: { name: 'Name', version: 1 } },
    'GET /sites/{id}/locations': { id: site.id },
    'PUT /locations/{id}': { by: 'admin', id: site.rooms[0].id, body: site.rooms[0] },
    'POST /sites/{id}/locations/import': { by: 'admin', id: site.id, body: { paths: [['Yard']] } },
    'GET /members': { by: 'admin' },
    'PUT /members/{id}': { by: 'admin', id: janitor.id, body: { version: 1, siteIds: [site.id] } },
    'GET /members/{id}/workload': { by: 'admin', id: janitor.id },
    'POST /invites': { by: 'admin', body: invitation },
    'GET /invites': { by: 'admin' },
    'DELETE /invites/{id}': { by: 'admin', id: invite.id },
    'POST /invites/{id}/accept': { id: invite.id },
    'GET /cases': {},
    'POST /cases': { body: school.newCase({ description: 'Drips' }) },
    'GET /cases/{id}': { id: subject.id },
    'POST /cases/{id}/events': { id: subject.id, body: assignment },
    'GET /workload': { by: 'admin', query: '?date=2030-03-04' },
    'POST /cases/{id}/photos': { id: subject.id, body: form },
    'GET /photos/{id}': { id: photo.id },
  };
  const { paths } = await server.guest.ok('GET', '/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(documented.sort()).toEqual(Object.keys(calls).sort());

  const routes = Object.entries(calls).map(([name, call]) => {
    const [method, path] = name.split(' ');
    const send = (client, { id = call.id, query = call.query ?? '', body = call.body } = {}) =>
      client.send(method, path.replace('{id}', id) + query, body);
    return { ...call, name, method, send };
  });
  return { ...world, subject, routes, guarded: routes.filter(({ by }) => by !== 'anyone') };
}

test('every route but four needs a token', async () => {
  const { server, guarded } = await givenCalls();
  for (const { name, send } of guarded)
    expect((await send(server.guest)).code, name).toBe('unauthenticated');
});

test("another organization's ids are not found, and its lists show none of them", async () => {
  const { server, school, site, janitor, subject, guarded } = await givenCalls();
  const other = await server.foundSchool();
  const secrets = new RegExp([school.organization.id, site.id, janitor.id, subject.id].join('|'));
  for (const { name, id, body, send } of guarded.filter(
    ({ method, by }) => by !== 'deactivated' || method === 'GET',
  )) {
    const reply = await send(other.admin);
    if (id || secrets.test(JSON.stringify(body))) expect(reply.code, name).toBe('not_found');
    expect(JSON.stringify(reply.body), name).not.toMatch(secrets);
  }

  const theirRoom = site.rooms[0];
  const mixed = [
    ['POST', '/cases', other.newCase({ locationId: theirRoom.id })],
    ['PUT', `/sites/${site.id}`, { name: 'Name' }],
    ['PUT', `/locations/${theirRoom.id}`, { siteId: other.site.id, name: 'Name' }],
    [
      'PUT',
      `/locations/${randomUUID()}`,
      { siteId: other.site.id, parentId: theirRoom.id, name: 'Name' },
    ],
    ['PUT', `/members/${other.admin.id}`, { version: 2, siteIds: [site.id] }],
  ];
  for (const call of mixed)
    expect((await other.admin.send(...call)).code, call[1]).toBe('not_found');
  for (const query of [`site=${site.id}`, `assignee=${janitor.id}`]) {
    expect((await other.admin.ok('GET', `/cases?${query}`)).items).toEqual([]);
  }
});

test('administration is refused to reporters, janitors and people with no membership', async () => {
  const { server, janitor, reporter, routes } = await givenCalls();
  for (const person of [reporter, janitor, await server.signIn('nobody@example.org')]) {
    for (const { name, send } of routes.filter(({ by }) => by === 'admin')) {
      expect((await send(person)).code, name).toBe('forbidden');
    }
  }
});

test('a deactivated member can only read /me, ask for deletion and sign out', async () => {
  const { server, admin, reporter, guarded } = await givenCalls();
  await admin.ok('PUT', `/members/${reporter.id}`, { version: 1, active: false });
  const deactivated = await server.signIn(reporter.email);
  for (const { name, by, send } of guarded.toSorted(
    (a, b) => (a.by === 'deactivated') - (b.by === 'deactivated'),
  )) {
    expect((await send(deactivated)).code, name).toBe(
      by === 'deactivated' ? undefined : 'member_inactive',
    );
  }
});

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    'a\0bc',
    '\ud800abc',
    '2030-02-30',
    '0000-01-01',
    '1e99',
    '-1',
    'é'.repeat(3000),
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue(),
  fc.constantFrom(2 ** 31, 2 ** 53, -1, 0.5, [[]], ['\0']),
);
const bytes = fc.uint8Array({ maxLength: 300 }).map(Buffer.from);

test('malformed bodies, ids and queries never get a 500', async () => {
  const { server, admin, routes } = await givenCalls();
  const names = [
    'cursor',
    'status',
    'limit',
    'site',
    'assignee',
    'plannedFrom',
    'unscheduled',
    'date',
    'size',
  ];
  const encoded = oddText.map((text) => Buffer.from(text).toString('base64url'));
  const query = fc.tuple(fc.constantFrom(...names), fc.oneof(oddText, encoded));
  const damage = ({ method, body = { id: 1 } }) =>
    fc.oneof(
      oddText.map((id) => ({ id: `x${new URLSearchParams({ id })}` })),
      fc
        .array(query, { maxLength: 2 })
        .map((pairs) => ({ query: `?${new URLSearchParams(pairs)}` })),
      ...(method === 'GET' ? [] : [fc.record({ body: fc.oneof(oddValue, bytes) })]),
      ...(method === 'GET' ? [] : Object.keys(body)).map((key) =>
        oddValue.map((value) => ({ body: { ...body, [key]: value } })),
      ),
    );
  for (const route of routes.filter(({ name }) => name !== 'POST /auth/sign-out')) {
    const staysCalm = async (changes) => (await route.send(admin, changes)).status < 500;
    await fc.assert(fc.asyncProperty(damage(route), staysCalm), { seed: 3, numRuns: 60 });
  }
  expect(server.errors).toEqual([]);
}, 120_000);

test('a damaged upload never gets a 500', async () => {
  const { server, school, reporter } = await givenSchool();
  const start = `--edge\r\nContent-Disposition: form-data; name="id"\r\n\r\nID\r\n--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n`;
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  await fc.assert(
    fc.asyncProperty(fc.nat(520), fc.nat(520), bytes, async (from, length, junk) => {
      const { id } = await school.report(reporter);
      const whole = Buffer.concat([
        Buffer.from(start.replace('ID', id)),
        jpeg,
        Buffer.from('\r\n--edge--\r\n'),
      ]);
      const damaged = Buffer.concat([whole.subarray(0, from), junk, whole.subarray(from + length)]);
      return (await reporter.send('POST', `/cases/${id}/photos`, damaged, headers)).status < 500;
    }),
    { seed: 4, numRuns: 200 },
  );
  expect(server.errors).toEqual([]);
}, 120_000);
