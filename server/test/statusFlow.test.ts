import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../src/time';
import { givenSchool } from './fixtures';
import { act, tryAct } from './harness';

const UNFINISHED = ['open', 'accepted', 'planned', 'in_progress', 'on_hold'];
const PLAN = { plannedDate: '2030-03-31', estimatedMinutes: 30 };
const NOTE = { text: 'Fixed tap' };

// The rules once more, on purpose: this table is what the domain is held to.
const TABLE = {
  accepted: { from: ['open'], to: () => 'accepted', by: ['admin', 'janitor', 'colleague'] },
  assigned: { from: UNFINISHED, to: (s) => (s === 'open' ? 'accepted' : s), by: ['admin'] },
  planned: {
    from: UNFINISHED.slice(1),
    to: (s) => (s === 'accepted' ? 'planned' : s),
    by: ['admin', 'janitor'],
  },
  started: { from: ['accepted', 'planned', 'on_hold'], to: () => 'in_progress', by: ['janitor'] },
  held: { from: ['planned', 'in_progress'], to: () => 'on_hold', by: ['janitor'] },
  completed: { from: ['in_progress'], to: () => 'done', by: ['janitor'] },
  cancelled: { from: UNFINISHED, to: () => 'cancelled', by: ['admin'], whileOpen: 'author' },
  reopened: { from: ['done'], to: () => 'open', by: ['author'] },
  commented: {
    from: [...UNFINISHED, 'done', 'cancelled'],
    to: (s) => s,
    by: ['admin', 'janitor', 'colleague', 'author'],
  },
};

const WAYS = {
  open: [],
  accepted: ['accepted'],
  planned: ['accepted', 'planned'],
  in_progress: ['accepted', 'started'],
  on_hold: ['accepted', 'started', 'held'],
  done: ['accepted', 'started', 'completed'],
  cancelled: ['accepted', 'cancelled'],
};

async function caseIn(status, { school, reporter, janitor, admin }) {
  let subject = await school.report(reporter);
  for (const type of WAYS[status]) {
    subject = await act(type === 'cancelled' ? admin : janitor, subject, type, {
      ...PLAN,
      ...NOTE,
    });
  }
  return subject;
}

test.each(Object.keys(WAYS))(
  'every action by every person on a case that is %s',
  async (status) => {
    const world = await givenSchool();
    const { server, school, admin, janitor, reporter } = world;
    const annex = await school.addSite('Annex');
    const colleague = await school.join('janitor');
    const readers = { admin, janitor, colleague, author: reporter };
    const strangers = {
      neighbour: await school.join('reporter'),
      farJanitor: await school.join('janitor', { siteIds: [annex.id] }),
      otherAdmin: (await server.foundSchool()).admin,
    };

    let subject = await caseIn(status, world);
    for (const [type, rule] of Object.entries(TABLE)) {
      for (const [name, person] of Object.entries({ ...readers, ...strangers })) {
        const fields = type === 'assigned' ? { assigneeId: colleague.id } : { ...PLAN, ...NOTE };
        const reply = await tryAct(person, subject, type, fields);
        const mayAct = rule.by.includes(name) || (status === 'open' && rule.whileOpen === name);
        if (!mayAct || !rule.from.includes(status)) {
          expect(reply.status, `${type} by ${name}`).toBe(name in strangers ? 404 : 403);
          expect(await admin.ok('GET', `/cases/${subject.id}`)).toEqual(subject);
          continue;
        }
        expect(reply.body, `${type} by ${name}`).toMatchObject({
          status: rule.to(status),
          version: subject.version + (type === 'commented' ? 0 : 1),
          events: [...subject.events, { type, actorId: person.id }],
        });
        expect(reply.body.updatedAt > subject.updatedAt).toBe(true);
        subject = await caseIn(status, world);
      }
    }
  },
);

test('20 Accepts at once have one winner', async () => {
  const { school, reporter } = await givenSchool();
  const janitors = await Promise.all(Array.from({ length: 20 }, () => school.join('janitor')));
  const subject = await school.report(reporter);
  const replies = await Promise.all(
    janitors.map((janitor) => tryAct(janitor, subject, 'accepted')),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  const winner = janitors[replies.findIndex(({ status }) => status === 201)];
  expect(await reporter.ok('GET', `/cases/${subject.id}`)).toMatchObject({
    assigneeId: winner.id,
    events: [{ type: 'created' }, { assigneeName: winner.member.displayName }],
  });
});

test('a repeat changes nothing, and the same id with other content is taken', async () => {
  const { school, reporter, janitor, admin } = await givenSchool();
  const report = school.newCase({ description: ' ' });
  const sent = await Promise.all([1, 2, 3].map(() => reporter.send('POST', '/cases', report)));
  expect(sent.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  for (const { body } of sent) expect(body).toEqual({ ...sent[0].body, description: null });
  expect((await janitor.send('POST', '/cases', report)).code).toBe('id_taken');
  expect((await reporter.send('POST', '/cases', { ...report, title: 'Else' })).code).toBe(
    'id_taken',
  );

  const id = randomUUID();
  const first = sent[0].body;
  const started = await act(janitor, await act(janitor, first, 'accepted', { id }), 'started');
  expect(await tryAct(janitor, first, 'accepted', { id })).toMatchObject({
    status: 200,
    body: started,
  });
  expect((await tryAct(admin, first, 'accepted', { id })).code).toBe('id_taken');
  expect((await tryAct(janitor, await school.report(reporter), 'accepted', { id })).code).toBe(
    'id_taken',
  );
  expect((await tryAct(admin, first, 'commented', { ...NOTE, id: first.id })).code).toBe(
    'id_taken',
  );
});

test('Reopen works at 167 hours and is refused at 169', async () => {
  const world = await givenSchool();
  const { clock, reporter, janitor } = world;
  const [early, late] = [await caseIn('done', world), await caseIn('done', world)];
  clock.advance(167 * HOUR);
  const expected = { status: 'open', assigneeId: janitor.id, doneAt: null, completionNote: null };
  expect(await act(reporter, early, 'reopened')).toMatchObject(expected);
  clock.advance(2 * HOUR);
  expect((await tryAct(reporter, late, 'reopened')).code).toBe('reopen_expired');
});

test('Assign takes only eligible people, and the workload counts all but cancelled cases', async () => {
  const world = await givenSchool();
  const { school, admin, reporter, janitor, site } = world;
  const assign = async (assigneeId, fields) =>
    tryAct(admin, await school.report(reporter), 'assigned', { assigneeId, ...fields });
  expect((await assign(reporter.id)).code).toBe('ineligible_assignee');
  expect((await assign(randomUUID())).code).toBe('not_found');
  expect((await assign(janitor.id, PLAN)).body).toMatchObject({ status: 'planned', ...PLAN });
  await assign(janitor.id, { plannedDate: PLAN.plannedDate });
  await act(admin, await caseIn('planned', world), 'cancelled');

  expect(await admin.ok('GET', `/workload?date=${PLAN.plannedDate}`)).toEqual({
    items: [{ assigneeId: janitor.id, cases: 2, minutes: 30 }],
  });
  expect(await admin.ok('GET', `/members/${janitor.id}/workload`)).toEqual({
    items: [{ siteId: site.id, cases: 2 }],
  });
});
