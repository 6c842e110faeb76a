import { expect, test } from 'vitest';
import { meOf, givenSchool } from './fixtures';
import { act } from './harness';

const change = (admin, { id }, fields, version = 1) =>
  admin.send('PUT', `/members/${id}`, { version, ...fields });

test('the last administrator stays, also when two demote each other at once', async () => {
  const { admin, school, site } = await givenSchool();
  expect((await change(admin, admin, { role: 'janitor', siteIds: [] })).code).toBe('last_admin');
  expect((await change(admin, admin, { active: false })).code).toBe('last_admin');
  const other = await school.join('admin');
  const demotion = { role: 'janitor', siteIds: [site.id] };
  await Promise.all([change(admin, other, demotion), change(other, admin, demotion)]);
  const roles = await Promise.all([admin, other].map(async (one) => (await meOf(one)).member.role));
  expect(roles.sort()).toEqual(['admin', 'janitor']);
});

test.each(['deactivated', 'made a reporter', 'taken off the site'])(
  'a janitor who is %s has their unfinished cases released',
  async (way) => {
    const { admin, school, janitor, reporter } = await givenSchool();
    const start = async () =>
      act(janitor, await act(janitor, await school.report(reporter), 'accepted'), 'started');
    const held = await act(janitor, await start(), 'held', { text: 'Needs a part' });
    const done = await act(janitor, await start(), 'completed', { text: 'Fixed' });
    const fields = {
      deactivated: { active: false },
      'made a reporter': { role: 'reporter' },
      'taken off the site': { siteIds: [(await school.addSite('Annex')).id] },
    };
    expect((await change(admin, janitor, fields[way])).status).toBe(200);

    expect(await reporter.ok('GET', `/cases/${held.id}`)).toMatchObject({
      status: 'open',
      assigneeId: null,
      holdReason: null,
      version: held.version + 1,
      events: [...held.events, { type: 'assigned', actorId: admin.id, assigneeId: null }],
    });
    expect(await reporter.ok('GET', `/cases/${done.id}`)).toEqual(done);
    expect((await act(reporter, done, 'reopened')).assigneeId).toBeNull();
    expect([401, 404]).toContain((await janitor.send('GET', `/cases/${held.id}`)).status);
  },
);

test('a member needs a site, and a stale version is refused', async () => {
  const { admin, janitor } = await givenSchool();
  expect((await change(admin, janitor, { siteIds: [] })).field).toBe('siteIds');
  expect((await change(admin, janitor, { role: 'admin' }, 2)).status).toBe(409);
  const body = { version: 1, notifications: { urgent: false } };
  const { notifications } = await janitor.ok('PUT', '/me', body);
  expect(notifications).toEqual({ urgent: false, assignments: true, status: true, comments: true });
  expect((await janitor.send('PUT', '/me', body)).status).toBe(409);
});

test("a push token is its last member's, hidden from others, and cleared on sign-out", async () => {
  const { server, admin, janitor, reporter } = await givenSchool();
  for (const person of [janitor, reporter])
    await person.ok('PUT', '/me/push-token', { token: 'device' });
  expect((await meOf(janitor)).member.pushToken).toBeNull();
  expect((await meOf(reporter)).member).toMatchObject({ pushToken: 'device', version: 1 });
  expect(JSON.stringify(await admin.ok('GET', '/members'))).not.toContain('device');
  await reporter.ok('POST', '/auth/sign-out');
  expect((await server.signIn(reporter.email)).member.pushToken).toBeNull();
});
