import { describe, expect } from 'vitest';
import type { App } from '../../test/services/app';
import { HOUR, MINUTE, it as base } from '../../test/services/fixtures';
import { textOf } from './items';

const it = base.extend<{ caseId: string }>({
  caseId: async ({ world }, provide) =>
    provide((await world.reportAs(world.school.anna, 'Leaking tap')).id),
});

const PLAN = { type: 'planned', plannedDate: '2027-03-02', estimatedMinutes: 30 } as const;
const causes = (app: App) => app.items.map(({ lastError }) => lastError);

async function goOfflineWithCase(app: App, caseId: string) {
  await app.workspace.cache.load(caseId);
  app.phone.goOffline();
}

async function doTheJobOffline(app: App, caseId: string) {
  await goOfflineWithCase(app, caseId);
  await app.act(caseId, { type: 'accepted' });
  await app.act(caseId, PLAN);
  await app.act(caseId, { type: 'started' });
  return app.act(caseId, { type: 'completed', text: 'Fixed tap' }, [7]);
}

describe('Accept, Plan, Start and Complete made offline', () => {
  it('arrive in order with no conflict', async ({ world, maria, caseId }) => {
    const completionId = await doTheJobOffline(maria, caseId);
    const app = await maria.restart();
    expect(app.view(caseId)?.summary).toMatchObject({ status: 'done', version: 5 });
    await world.actAs(world.school.anna, caseId, { type: 'commented', text: 'Any news?' });

    await app.phone.goOnline();
    expect(await world.timeline(caseId)).toEqual([
      'created',
      'commented: Any news?',
      'accepted',
      'planned',
      'started',
      'completed: Fixed tap',
    ]);
    expect(await world.cases()).toMatchObject([
      { status: 'done', plannedDate: '2027-03-02', photos: [{ width: 7, eventId: completionId }] },
    ]);
    expect(app.items).toEqual([]);
  });

  it('all wait, with note and photo, if someone else accepted', async ({
    world,
    maria,
    caseId,
  }) => {
    await doTheJobOffline(maria, caseId);
    await world.actAs(world.school.omar, caseId, { type: 'accepted' });
    await maria.phone.goOnline();
    const app = await maria.restart();
    await world.pass(HOUR);

    expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
    expect(causes(app)).toEqual(['version_conflict', ...Array(3).fill('chain_broken')]);
    const completion = app.items[3]!;
    expect(textOf(completion)).toBe('Fixed tap');
    expect(app.phone.disk.files.has(completion.photos[0]!.path)).toBe(true);
    expect(app.view(caseId)?.summary).toMatchObject({ status: 'accepted', assigneeName: 'omar' });
  });

  it('can be sent again on the version that is now shown', async ({ world, maria, caseId }) => {
    const { outbox } = maria.workspace;
    await doTheJobOffline(maria, caseId);
    const assigneeId = world.school.maria.id;
    await world.actAs(world.school.head, caseId, { type: 'assigned', assigneeId });
    await maria.phone.goOnline();
    await outbox.discard(maria.items[0]!);
    await outbox.retry(maria.items[0]!);
    expect(await world.timeline(caseId)).toEqual(['created', 'assigned']);

    for (const item of maria.items) await outbox.resend(item, maria.view(caseId)!.seen.version);
    await world.settle();
    expect(await world.cases()).toMatchObject([{ status: 'done', photos: [{ width: 7 }] }]);
  });
});

describe('a queued Assign, then Cancel', () => {
  async function queueBoth(head: App, caseId: string) {
    const { world } = head.phone;
    await goOfflineWithCase(head, caseId);
    await head.act(caseId, { type: 'assigned', assigneeId: world.school.maria.id });
    await head.act(caseId, { type: 'cancelled' });
    // This makes version 2, which the Cancel happens to carry.
    await world.actAs(world.school.omar, caseId, { type: 'accepted' });
  }

  it('cancels nothing if the Assign conflicts and is discarded', async ({
    world,
    head,
    caseId,
  }) => {
    await queueBoth(head, caseId);
    await head.phone.goOnline();
    await head.workspace.outbox.discard(head.items[0]!);
    await world.pass(HOUR);
    expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
    expect(head.items).toMatchObject([{ payload: { type: 'cancelled' }, state: 'refused' }]);
  });

  it.for([0, 1, 2])(
    'cancels nothing if the app is killed %i writes into discarding the Assign',
    async (writes, { world, head, caseId }) => {
      await queueBoth(head, caseId);
      head.phone.disk.writesBeforeKill = writes;
      void head.workspace.outbox.discard(head.items[0]!);
      await world.settle();
      head.phone.disk.writesBeforeKill = Infinity;
      await head.restart();
      await head.phone.goOnline();
      expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
    },
  );

  it('cancels nothing if the disk is too full to note the conflict', async ({
    world,
    head,
    caseId,
  }) => {
    await queueBoth(head, caseId);
    head.phone.disk.capacity = 0;
    await head.phone.goOnline();
    expect(causes(head)).toEqual(['version_conflict', 'chain_broken']);
    const discarding = head.workspace.outbox.discard(head.items[0]!);
    await expect(discarding).rejects.toMatchObject({ code: 'storage_full' });
    await head.restart();
    expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
  });

  it('cancels nothing from a screen drawn before the Assign was discarded', async ({
    world,
    head,
    caseId,
  }) => {
    await goOfflineWithCase(head, caseId);
    await head.act(caseId, { type: 'assigned', assigneeId: world.school.maria.id });
    const { seen } = head.view(caseId)!;
    await head.workspace.outbox.discard(head.items[0]!);
    await head.act(caseId, { type: 'cancelled' }, [], seen);
    await world.actAs(world.school.omar, caseId, { type: 'accepted' });
    await head.phone.goOnline();
    expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
    expect(causes(head)).toEqual(['chain_broken']);
  });
});

describe('a report whose room was archived', () => {
  async function getRefused(anna: App) {
    const { world } = anna.phone;
    anna.phone.goOffline();
    const id = await anna.report('Broken lamp', [1, 2], { description: 'By the door' });
    await anna.comment(id, 'Any news?');
    await world.archive(world.school.room101);
    await anna.phone.goOnline();
    return id;
  }

  it('keeps everything, and goes to another room', async ({ world, anna }) => {
    const id = await getRefused(anna);
    await world.pass(HOUR);
    expect(causes(anna)).toEqual(['location_archived', null]);
    expect(anna.phone.link.writes).toHaveLength(1);

    const { siteId, locationId } = world.school.room102;
    const names = { siteName: 'Main campus', locationPath: 'Building A › Room 102' };
    await anna.workspace.outbox.relocate(anna.items[0]!, { siteId, locationId, ...names });
    expect(await world.cases()).toMatchObject([
      { id, ...names, description: 'By the door', events: [{}, {}], photos: [{}, {}] },
    ]);
  });

  it('takes its comment and files along when it is discarded', async ({ world, anna }) => {
    const id = await getRefused(anna);
    await anna.workspace.outbox.discard(anna.items[0]!);
    await world.pass(MINUTE);
    expect([anna.items, anna.view(id), await world.cases()]).toEqual([[], null, []]);
    expect(anna.phone.disk.keysWith('/photos/')).toEqual([]);
  });
});

it('keeps a comment on a case that its author can no longer see', async ({
  world,
  maria,
  caseId,
}) => {
  await goOfflineWithCase(maria, caseId);
  await maria.comment(caseId, 'Needs a plumber');
  await world.updateMember(world.school.maria, { siteIds: [world.school.southSiteId] });
  await maria.phone.goOnline();
  expect(maria.view(caseId)).toBeNull();
  expect(maria.items).toMatchObject([
    { lastError: 'not_found', caseTitle: 'Leaking tap', payload: { text: 'Needs a plumber' } },
  ]);
});
