import { describe, expect, test } from 'vitest';
import { DAY, MINUTE, SECOND } from '../src/time';
import { meOf, givenSchool, givenServer } from './fixtures';

const email = 'anna@example.org';
const verify = (server, code) => server.guest.send('POST', '/auth/verify', { email, code });
const ask = (server, to = email) => server.guest.send('POST', '/auth/request-code', { email: to });

describe('codes', () => {
  test('a code works once, and a newer one ends it', async () => {
    const { server } = await givenServer();
    const older = await server.requestCode(email);
    const newer = await server.requestCode(email);
    if (older !== newer) expect((await verify(server, older)).code).toBe('invalid_code');
    const replies = await Promise.all([verify(server, newer), verify(server, newer)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    [10 * MINUTE - SECOND, 0, 200],
    [10 * MINUTE, 0, 401],
    [0, 4, 200],
    [0, 5, 401],
  ])('after %i ms and %i wrong tries, the right code gets %i', async (wait, tries, status) => {
    const { server, clock } = await givenServer();
    const code = await server.requestCode(email);
    await Promise.all(Array.from({ length: tries }, () => verify(server, 'wrong')));
    clock.advance(wait);
    expect((await verify(server, code)).status).toBe(status);
  });

  test('an address gets 5 codes in 15 minutes and 20 a day', async () => {
    const { server, clock } = await givenServer();
    for (let round = 0; round < 4; round++) {
      const replies = await Promise.all(Array.from({ length: 7 }, () => ask(server)));
      expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
      clock.advance(15 * MINUTE);
    }
    const refused = await ask(server);
    expect([refused.code, refused.headers.get('retry-after')]).toEqual(['rate_limited', '82800']);
    clock.advance(DAY);
    expect((await ask(server)).status).toBe(204);
  });

  test('a network address gets 600 codes in 15 minutes, whatever it claims to be', async () => {
    const { server, clock } = await givenServer();
    for (let count = 0; count < 600; count++) await server.requestCode(`p${count}@example.org`);
    const forged = { 'x-forwarded-for': '192.0.2.1' };
    const refused = await server.guest.send('POST', '/auth/request-code', { email }, forged);
    expect(refused.status).toBe(429);
    clock.advance(15 * MINUTE);
    expect((await ask(server)).status).toBe(204);
  }, 120_000);
});

describe('tokens', () => {
  test('one ends on sign-out, or after 90 days unused', async () => {
    const { server, clock } = await givenServer();
    const used = await server.signIn(email);
    const unused = await server.signIn(email);
    clock.advance(89 * DAY);
    await meOf(used);
    await server.settle();
    clock.advance(DAY);
    expect((await unused.send('GET', '/me')).code).toBe('unauthenticated');
    await server.runJobs();
    await used.ok('POST', '/auth/sign-out');
    expect((await used.send('GET', '/me')).code).toBe('unauthenticated');
    expect(await server.context.database.read.selectFrom('users').selectAll().execute()).toEqual(
      [],
    );
  });

  test('RATE_LIMIT counts the calls of each member in a minute', async () => {
    const { clock, janitor, reporter } = await givenSchool({ env: { RATE_LIMIT: '10' } });
    for (let call = 0; call < 10; call++) await meOf(reporter);
    clock.advance(20 * SECOND);
    const refused = await reporter.send('GET', '/me');
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '40']);
    await meOf(janitor);
    clock.advance(40 * SECOND);
    await meOf(reporter);
  });
});

describe('invites', () => {
  const invite = (school, to = email) =>
    school.admin.ok('POST', '/invites', { email: to, role: 'reporter' });

  test("one joins at sign-in, in any letter case, with the organization's language", async () => {
    const { server } = await givenServer();
    const school = await server.foundSchool({ language: 'sv' });
    await invite(school, ' Anna@Example.org');
    const { member } = await server.signIn('aNNa@example.org');
    const expected = { email, displayName: 'anna', language: 'sv', siteIds: [school.site.id] };
    expect(member).toMatchObject({ ...expected, role: 'reporter' });
    expect(await school.admin.ok('GET', '/invites')).toEqual({ items: [] });
    const again = await school.admin.send('POST', '/invites', { email, role: 'admin' });
    expect(again.code).toBe('already_member');
  });

  test('several give a choice, and then the others move nobody', async () => {
    const { server } = await givenServer();
    const first = await invite(await server.foundSchool());
    const second = await invite(await server.foundSchool());
    const anna = await server.signIn(email);
    expect([anna.member, anna.invites.length]).toEqual([null, 2]);
    expect((await anna.send('GET', '/cases')).code).toBe('forbidden');
    const joined = await anna.ok('POST', `/invites/${second.id}/accept`);
    expect(await anna.ok('POST', `/invites/${second.id}/accept`)).toEqual(joined);
    expect((await anna.send('POST', `/invites/${first.id}/accept`)).code).toBe('already_member');
    expect(await meOf(anna)).toMatchObject({ organization: { id: second.orgId }, invites: [] });
  });

  test('a replaced, revoked or expired one joins nothing', async () => {
    const { server, clock, school, admin } = await givenSchool();
    const replaced = await invite(school);
    const revoked = await invite(school);
    await admin.ok('DELETE', `/invites/${revoked.id}`);
    const expired = await invite(school);
    clock.advance(14 * DAY);
    const anna = await server.signIn(email);
    expect(await meOf(anna)).toMatchObject({
      member: null,
      invites: [],
      expiredInvites: [expired],
    });
    expect(await admin.ok('GET', '/invites')).toEqual({ items: [expired] });
    for (const { id } of [replaced, revoked, expired]) {
      expect((await anna.send('POST', `/invites/${id}/accept`)).status).toBe(404);
    }
  });

  test('the only member of an organization may leave it for an invite, until it has a case', async () => {
    const { server, school } = await givenSchool();
    const [unused, used] = [await server.foundSchool(), await server.foundSchool()];
    await used.report(used.admin);
    const refused = await invite(school, used.admin.email);
    expect((await used.admin.send('POST', `/invites/${refused.id}/accept`)).status).toBe(403);

    const offered = await invite(school, unused.admin.email);
    expect((await meOf(unused.admin)).invites).toEqual([offered]);
    await unused.admin.ok('POST', `/invites/${offered.id}/accept`);
    expect((await meOf(unused.admin)).organization).toEqual(school.organization);
    const left = await server.context.database.read.selectFrom('sites').select('id').execute();
    expect(left).not.toContainEqual({ id: unused.site.id });
  });

  test('an organization sends 1,000 a day', async () => {
    const { server, clock } = await givenServer();
    const school = await server.foundSchool();
    for (let batch = 0; batch < 50; batch++) {
      await Promise.all(Array.from({ length: 20 }, (_, n) => invite(school, `p${n}@example.org`)));
    }
    await expect(invite(school)).rejects.toThrow('rate_limited');
    clock.advance(DAY);
    await invite(school);
  }, 120_000);

  test('two foundings at once make one organization', async () => {
    const { server } = await givenServer();
    const anna = await server.signIn(email);
    const body = { name: 'North School', siteName: 'Main', language: 'en' };
    const replies = await Promise.all([1, 2].map(() => anna.send('POST', '/organizations', body)));
    expect(replies.map(({ code }) => code).sort()).toEqual(['already_member', undefined]);
  });
});
