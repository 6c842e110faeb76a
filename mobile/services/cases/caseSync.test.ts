import { describe, expect } from 'vitest';
import { HOUR, SECOND, it } from '../../test/services/fixtures';
import type { World } from '../../test/services/world';
import { CACHE_BUDGET } from '../storage/cacheWriter';

/** Answers with their titles, newest first. */
async function reportMany(world: World, count: number, description = '') {
  const titles = Array.from({ length: count }, (_, n) => `Case ${n}`);
  for (const title of titles) await world.reportAs(world.school.anna, title, { description });
  return titles.reverse();
}

describe('a list', () => {
  it('pages with no gap or double, and keeps its depth on a refresh', async ({ world, head }) => {
    const titles = await reportMany(world, 120);
    const { lists } = head.workspace;
    lists.watch({});
    await world.settle();
    expect(head.titles()).toEqual(titles.slice(0, 50));
    await Promise.all([lists.loadMore({}), lists.loadMore({})]);
    expect(head.titles()).toEqual(titles.slice(0, 100));

    await world.reportAs(world.school.ben, 'Newest');
    await head.phone.foreground();
    expect(head.titles()).toEqual(['Newest', ...titles.slice(0, 99)]);
    await lists.loadMore({});
    expect(head.titles()).toEqual(['Newest', ...titles]);
  });

  it.for(['before', 'after'])(
    'gets the page that is asked for just %s a refresh starts',
    async (when, { world, head }) => {
      const titles = await reportMany(world, 120);
      const { lists } = head.workspace;
      lists.watch({});
      await world.settle();
      const steps = [() => lists.loadMore({}), lists.reloadWatched];
      await Promise.all((when === 'before' ? steps : steps.reverse()).map((step) => step()));
      expect(head.titles()).toEqual(titles.slice(0, 100));
    },
  );

  it('is drawn from the cache at a start, and fetched after that', async ({ world, head }) => {
    await world.reportAs(world.school.anna, 'Seen');
    await head.phone.foreground();
    await world.reportAs(world.school.anna, 'New');
    let draw;
    head.phone.firstScreen = new Promise((resolve) => (draw = resolve));
    const app = await head.restart();
    app.workspace.lists.watch({});
    await world.settle();
    expect(app.titles()).toEqual(['Seen']);
    draw();
    await world.settle();
    expect(app.titles()).toEqual(['New', 'Seen']);
  });

  it('filters offline, with queued work counted in', async ({ world, maria }) => {
    const { id } = await world.reportAs(world.school.anna, 'Leaking tap');
    await world.reportAs(world.school.anna, 'Flood', { priority: 'urgent' });
    await maria.phone.foreground();
    maria.phone.goOffline();
    await maria.act(id, { type: 'accepted' });
    const app = await maria.restart();
    app.workspace.lists.watch({ priority: 'urgent' });
    await world.settle();
    expect(app.titles({ priority: 'urgent' })).toEqual(['Flood']);
    expect(app.titles({ status: ['accepted'] })).toEqual(['Leaking tap']);
  });
});

describe('a late reply', () => {
  it('does not undo a newer one', async ({ world, maria }) => {
    const { id } = await world.reportAs(world.school.anna, 'Leaking tap');
    await maria.phone.foreground();
    maria.workspace.cases.watchCase(id);
    maria.phone.link.spoil(/^GET \/cases/, { replyDelay: 5 * SECOND });
    await maria.phone.foreground();
    await maria.act(id, { type: 'accepted' });
    await world.settle();

    const statuses = new Set();
    maria.workspace.store.subscribe(() => statuses.add(maria.view(id)?.summary.status));
    await world.pass(10 * SECOND);
    expect(statuses).toEqual(new Set(['accepted']));
  });

  it('does not drop a case that was sent meanwhile', async ({ world, anna }) => {
    anna.phone.link.spoil(/^GET \/cases/, { replyDelay: 5 * SECOND });
    await anna.phone.foreground();
    await anna.report('Leaking tap');
    await world.pass(10 * SECOND);
    expect([anna.items, anna.titles()]).toEqual([[], ['Leaking tap']]);
  });
});

it('follows a change that a live update names', async ({ world, anna }) => {
  const id = await anna.report('Leaking tap');
  await world.actAs(world.school.maria, id, { type: 'accepted' });
  anna.workspace.cases.noteChange(id);
  await world.settle();
  expect(anna.view(id)).toMatchObject({ summary: { assigneeName: 'maria' }, events: [{}, {}] });
});

describe('the cache', () => {
  it("stays within its budget, and keeps the member's own work first", async ({ world, head }) => {
    const own = await head.report('My oldest case');
    await world.settle();
    await reportMany(world, 450, '🚽'.repeat(1000));
    head.workspace.lists.watch({});
    await world.settle();
    for (let page = 0; page < 9; page++) await head.workspace.lists.loadMore({});
    await world.settle();
    expect(head.titles()).toHaveLength(451);

    const { disk } = head.phone;
    const stored = disk.keysWith('/cache/cases/').map((key) => disk.values.get(key));
    expect(stored.join('').length).toBeLessThanOrEqual(CACHE_BUDGET);
    head.phone.goOffline();
    const app = await head.restart();
    expect(app.view(own)?.isWhole).toBe(true);
    expect(app.titles()[0]).toBe('Case 449');
    expect(app.titles().length).toBeLessThan(451);
  });

  it('drops the cases, images and tree of a site that was taken away', async ({
    world,
    anna,
    maria,
  }) => {
    const id = await anna.report('Leaking tap', [1]);
    await world.actAs(world.school.maria, id, { type: 'accepted' });
    await maria.phone.foreground();
    const { disk } = maria.phone;
    const traces = () =>
      [id, '/images/', world.school.room101.siteId].map((part) => disk.keysWith(part).length);
    expect(traces()).toEqual([1, 1, 2]);

    await world.updateMember(world.school.maria, { siteIds: [world.school.southSiteId] });
    await maria.phone.foreground();
    expect([maria.titles(), maria.view(id)]).toEqual([[], null]);
    expect(traces()).toEqual([0, 0, 0]);
  });

  it('drops the name and photos of a deleted member', async ({ world, anna, maria }) => {
    const id = await anna.report('Leaking tap', [1]);
    await anna.comment(id, 'Any news?');
    await world.actAs(world.school.maria, id, { type: 'accepted' });
    await maria.phone.foreground();
    const { disk } = maria.phone;
    const stored = () => [...disk.values.values()].join();
    expect([stored().includes('"anna"'), disk.keysWith('/images/').length]).toEqual([true, 1]);

    await world.call(world.school.anna, 'POST /deletion-requests');
    await world.pass(8 * 24 * HOUR);
    await world.backend.server.runJobs();
    await maria.phone.foreground();
    expect(maria.view(id)).toMatchObject({
      summary: { reporterName: 'Former member' },
      photos: [],
    });
    expect([stored().includes('"anna"'), disk.keysWith('/images/').length]).toEqual([false, 0]);
  });

  it('fetches a tree only when it changed, or its file is gone', async ({ world, anna }) => {
    const { disk } = anna.phone;
    const [path] = disk.keysWith('.json');
    disk.files.set(path!, `${disk.files.get(path!)} `);
    const marked = disk.files.get(path!);
    await anna.phone.foreground();
    expect(disk.files.get(path!)).toBe(marked);
    disk.files.delete(path!);
    await anna.phone.foreground();
    expect(disk.files.get(path!)).toContain('Room 101');

    const site = anna.workspace.trees.open(world.school.room101.siteId);
    await world.archive(world.school.room101);
    await anna.phone.foreground();
    expect(site.get().tree?.search('room', 5)).toMatchObject([{ location: { name: 'Room 102' } }]);
  });
});
