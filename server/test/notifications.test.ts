import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TEXTS } from '../src/locales';
import { missingTranslations } from '../src/locales/missing';
import { MINUTE, SECOND } from '../src/time';
import { fakeClock, givenFolder, givenSchool, givenServer, givenSocket } from './fixtures';
import { act, tryAct, upload } from './harness';
import { plainJpeg } from './images';

async function takePushes(server) {
  await server.settle();
  return server.lines
    .splice(0)
    .filter((line) => line.startsWith('Push to '))
    .sort();
}
const line = (person, kind, { id }) => `Push to ${person.id}: ${kind} ${id}`;
const waiting = (server) =>
  server.context.database.read.selectFrom('notifications').selectAll().execute();

describe('pushes', () => {
  test('go once to those concerned, and never to the actor', async () => {
    const { server, school, admin, janitor, reporter } = await givenSchool();
    await school.join('janitor', { siteIds: [(await school.addSite('Annex')).id] });
    const report = school.newCase({ priority: 'urgent' });
    const subject = await reporter.ok('POST', '/cases', report);
    await reporter.ok('POST', '/cases', report);
    const urgent = [admin, janitor].map((person) => line(person, 'urgent_case', subject));
    expect(await takePushes(server)).toEqual(urgent.sort());

    const assignment = { id: randomUUID(), assigneeId: janitor.id };
    await act(admin, subject, 'assigned', assignment);
    await tryAct(admin, subject, 'assigned', assignment);
    const told = [line(janitor, 'assigned', subject), line(reporter, 'accepted', subject)];
    expect(await takePushes(server)).toEqual(told.sort());

    await janitor.ok('PUT', '/me', { version: 1, notifications: { comments: false } });
    await act(reporter, subject, 'commented', { text: 'Any news?' });
    expect(await takePushes(server)).toEqual([]);
  });

  test("are in the recipient's language, and hold no comment text", async () => {
    const { server, school, janitor, reporter } = await givenSchool();
    await reporter.ok('PUT', '/me', { version: 1, language: 'sv' });
    const { payloadsOf } = await givenSocket(server.url, reporter.token);
    const { id } = await act(janitor, await school.report(reporter), 'commented', {
      text: 'Private',
    });
    const body = 'Leaking tap · Building A › Floor 1 › Room 101';
    await expect
      .poll(() => payloadsOf('push'))
      .toEqual([
        { id: expect.any(String), kind: 'commented', caseId: id, title: 'Ny kommentar', body },
      ]);
  });

  test('that were stored but not sent go out after a restart', async () => {
    const env = { DATA_DIR: givenFolder() };
    const { server, school, janitor, reporter } = await givenSchool({ env });
    await server.context.tasks.stop();
    const subject = await act(janitor, await school.report(reporter), 'accepted');
    expect(await takePushes(server)).toEqual([]);
    await server.close();
    const { server: restarted } = await givenServer({ env });
    await restarted.runJobs();
    expect(await takePushes(restarted)).toEqual([line(reporter, 'accepted', subject)]);
  });

  test('a missing translation is found', () => {
    expect(missingTranslations(TEXTS)).toEqual([]);
    const sv = { ...TEXTS.sv, roles: { ...TEXTS.sv.roles, admin: '' } };
    expect(missingTranslations({ ...TEXTS, sv })).toEqual(['sv.roles.admin']);
  });
});

describe('missed pushes', () => {
  test('share one mail after two minutes, and an acknowledged one gets none', async () => {
    const env = { PUBLIC_URL: 'https://cases.example.org/' };
    const { server, clock, school, admin, janitor, reporter } = await givenSchool({
      env,
      onMail() {},
    });
    await givenSocket(server.url, janitor.token);
    const subject = await act(admin, await school.report(reporter), 'assigned', {
      assigneeId: janitor.id,
    });
    await expect.poll(() => waiting(server)).toMatchObject([{ memberId: reporter.id }]);
    clock.advance(MINUTE);
    await act(janitor, subject, 'commented', { text: 'Private' });
    await server.settle();
    server.mails.length = 0;

    clock.advance(MINUTE - SECOND);
    await server.runJobs();
    expect(server.mails).toEqual([]);
    clock.advance(SECOND);
    await server.runJobs();
    expect(server.mails).toMatchObject([
      { to: reporter.email, subject: '2 updates on your cases' },
    ]);
    expect(server.mails[0].text).toContain(`https://cases.example.org/cases/${subject.id}`);
    expect(server.mails[0].text).not.toContain('Private');
    expect(await waiting(server)).toEqual([]);
  });

  test('and invites wait for a mail server that is down, and skip whoever lost access', async () => {
    let isDown = false;
    const { now, advance } = fakeClock();
    const onMail = () => (isDown ? Promise.reject(new Error('Down')) : undefined);
    const { server, school, admin, janitor, reporter } = await givenSchool({ now, onMail });
    await server.settle();
    server.mails.length = 0;
    isDown = true;
    await school.report(reporter, { priority: 'urgent' });
    await admin.ok('POST', '/invites', { email: 'new@example.org', role: 'janitor' });
    expect((await server.guest.send('POST', '/auth/request-code', admin)).status).toBe(503);
    await admin.ok('PUT', `/members/${janitor.id}`, { version: 1, role: 'reporter' });
    advance(2 * MINUTE);
    await server.runJobs();

    isDown = false;
    advance(5 * MINUTE);
    await server.runJobs();
    expect(server.mails.map(({ to }) => to).sort()).toEqual([admin.email, 'new@example.org']);
  });
});

describe('live updates', () => {
  test('reach the readers of a case, and nobody who has just lost it', async () => {
    const { server, school, admin, janitor, reporter } = await givenSchool();
    const neighbour = await school.join('reporter');
    const annex = await school.addSite('Annex');
    const [ofAuthor, ofJanitor, ofNeighbour] = await Promise.all(
      [reporter, janitor, neighbour].map(({ token }) => givenSocket(server.url, token)),
    );
    const subject = await school.report(reporter);
    await upload(reporter, subject.id, await plainJpeg());
    await admin.ok('PUT', `/members/${janitor.id}`, { version: 1, siteIds: [annex.id] });
    await act(admin, subject, 'accepted');

    // A socket keeps its order, so whatever came before this last message has arrived.
    await admin.ok('PUT', `/members/${janitor.id}`, { version: 2, role: 'reporter' });
    await admin.ok('PUT', `/members/${neighbour.id}`, { version: 1, role: 'janitor' });
    const at = (version) => ({ caseId: subject.id, version });
    const changed = ['member.changed', undefined];
    await expect.poll(() => ofAuthor.payloadsOf('case.changed')).toEqual([at(1), at(1), at(2)]);
    await expect
      .poll(() => ofJanitor.heard)
      .toEqual([['case.changed', at(1)], ['case.changed', at(1)], changed, changed]);
    await expect.poll(() => ofNeighbour.heard).toEqual([changed]);
  });

  test('need a token, and end with it', async () => {
    const { server, admin, janitor, reporter } = await givenSchool();
    for (const token of [undefined, 'wrong', { length: 1 }]) {
      await expect(givenSocket(server.url, token)).rejects.toThrow('unauthenticated');
    }
    const otherDevice = await server.signIn(reporter.email);
    const apps = await Promise.all(
      [reporter, janitor, otherDevice].map(({ token }) => givenSocket(server.url, token)),
    );
    await reporter.ok('POST', '/auth/sign-out');
    await admin.ok('PUT', `/members/${janitor.id}`, { version: 1, active: false });
    await expect
      .poll(() => apps.map(({ socket }) => socket.connected))
      .toEqual([false, false, true]);
    const { token } = await server.signIn(janitor.email);
    await expect(givenSocket(server.url, token)).rejects.toThrow('member_inactive');
  });
});
