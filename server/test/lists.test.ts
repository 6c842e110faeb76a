import { PRIORITIES, STATUSES, isListedFor, matchesFilter, newestFirst } from '@janitorial/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compilePageQuery } from '../src/cases/pageQuery';
import { listAll, givenSchool } from './fixtures';
import { act, tryAct } from './harness';

const DAYS = ['2030-03-04', '2030-03-05', '2030-03-06'];
const TYPES = [
  'accepted',
  'assigned',
  'planned',
  'started',
  'held',
  'completed',
  'reopened',
  'cancelled',
];

test("any filter's pages hold just what the domain lists, in its order", async () => {
  const { server, school, clock, admin, site, janitor, reporter } = await givenSchool();
  const { read } = server.context.database;
  const annex = await school.addSite('Annex');
  const siteIds = [site.id, annex.id];
  const roaming = await school.join('janitor', { siteIds });
  const people = [admin, janitor, roaming, reporter, await school.join('reporter', { siteIds })];
  const anyone = fc.constantFrom(...people);
  const day = fc.constantFrom(...DAYS);

  const histories = fc.record({
    author: anyone,
    at: fc.constantFrom(site, annex),
    priority: fc.constantFrom(...PRIORITIES),
    holder: fc.constantFrom(admin, janitor, roaming),
    steps: fc.subarray(TYPES),
    plannedDate: day,
    pause: fc.nat(1),
  });
  const cases = [];
  for (const history of fc.sample(histories, { seed: 1, numRuns: 120 })) {
    const { author, at, priority, holder, steps, plannedDate, pause } = history;
    clock.advance(pause);
    const place = author.member.siteIds.includes(at.id) ? at : site;
    let subject = await school.report(author, { priority }, place);
    for (const type of steps) {
      const actor = { assigned: admin, reopened: author, cancelled: author }[type] ?? holder;
      const plan = type === 'planned' && { plannedDate, estimatedMinutes: 15 };
      const reply = await tryAct(actor, subject, type, {
        assigneeId: holder.id,
        text: 'Note',
        ...plan,
      });
      if (reply.status === 201) subject = reply.body;
    }
    const { events: _events, photos: _photos, ...listed } = subject;
    cases.push(listed);
  }
  cases.sort(newestFirst);
  expect(new Set(cases.map(({ status }) => status)).size).toBe(STATUSES.length);

  const sometimes = (value) => fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, value);
  const filters = fc.record({
    status: sometimes(fc.subarray([...STATUSES], { minLength: 1 })),
    site: sometimes(fc.constantFrom(...siteIds)),
    priority: sometimes(fc.constantFrom(...PRIORITIES)),
    assignee: sometimes(fc.constantFrom('none', admin.id, janitor.id, roaming.id)),
    plannedFrom: sometimes(sometimes(day)),
    plannedTo: sometimes(sometimes(day)),
    unscheduled: sometimes(fc.boolean()),
    limit: fc.integer({ min: 3, max: 40 }),
  });
  await fc.assert(
    fc.asyncProperty(anyone, filters, async (person, filter) => {
      const query = new URLSearchParams(
        Object.entries(filter).filter(([, value]) => value !== undefined),
      );
      const expected = cases.filter(
        (one) => isListedFor(person.member, one) && matchesFilter(one, filter),
      );
      expect(await listAll(person, String(query))).toEqual(expected);

      // So few cases never make a range of days wide, so that way of reading is asked directly.
      const wide = compilePageQuery(read, person.member, { ...filter, limit: 200, isByDay: false });
      expect(wide ? (await read.executeQuery(wide)).rows : []).toMatchObject(
        expected.map(({ id }) => ({ id })),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
}, 90_000);

test('a list is never stale: not after a change, a rename, or a change of sites', async () => {
  const { school, admin, site, janitor, reporter } = await givenSchool();
  const subject = await school.report(reporter);
  const expectListed = async (fields) => expect(await listAll(janitor)).toMatchObject(fields);
  await expectListed([{ status: 'open' }]);
  await act(janitor, subject, 'accepted');
  await expectListed([{ status: 'accepted' }]);
  await reporter.ok('PUT', '/me', { version: 1, displayName: 'Front desk' });
  await expectListed([{ reporterName: 'Front desk' }]);
  await admin.ok('PUT', `/sites/${site.id}`, { version: 1, name: 'East wing' });
  await expectListed([{ siteName: 'East wing' }]);
  const annex = await school.addSite('Annex');
  await admin.ok('PUT', `/members/${janitor.id}`, { version: 1, siteIds: [annex.id] });
  await expectListed([]);
});
