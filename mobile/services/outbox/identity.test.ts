import { describe, expect } from 'vitest';
import { MINUTE, SECOND, it } from '../../test/services/fixtures';
import { REPORT_DRAFT, type ReportDraft } from '../drafts/drafts';

describe('submitting again', () => {
  it('makes one case of a triple tap, and of a tap after it is sent', async ({ world, anna }) => {
    anna.phone.link.spoil(/^POST/, { replyDelay: 3 * SECOND });
    const draft = await anna.fillIn('Leaking tap', [1]);
    const ids = await Promise.all([anna.queue(draft), anna.queue(draft), anna.queue(draft)]);
    await world.pass(MINUTE);
    ids.push(await anna.queue(draft));
    await world.pass(MINUTE);
    expect(ids).toEqual(Array(4).fill(draft.id));
    expect(await world.cases()).toMatchObject([{ photos: [{}] }]);
  });

  it('makes no conflict of an action that has just been sent', async ({ world, maria }) => {
    const { id: caseId } = await world.reportAs(world.school.anna, 'Leaking tap');
    await maria.phone.foreground();
    const { seen } = maria.view(caseId)!;
    const id = await maria.act(caseId, { type: 'accepted' });
    await world.settle();
    await maria.act(caseId, { type: 'accepted', id }, [], seen);
    expect(maria.items).toEqual([]);
    expect(await world.timeline(caseId)).toEqual(['created', 'accepted']);
  });
});

describe('an id that is taken', () => {
  it('moves a report to a new one, with its photo and comment', async ({ world, anna }) => {
    const { id } = await world.reportAs(world.school.ben, 'Broken lamp');
    anna.phone.goOffline();
    await anna.report('Leaking tap', [1], { id });
    await anna.comment(id, 'Any news?');
    await anna.phone.goOnline();
    expect(await world.cases()).toMatchObject([
      { title: 'Leaking tap', events: [{}, { text: 'Any news?' }], photos: [{ width: 1 }] },
      { id, title: 'Broken lamp', events: [{}], photos: [] },
    ]);
    expect(anna.items).toEqual([]);
    expect(anna.titles()).toEqual(['Leaking tap']);
  });

  it('gets one successor, however often Submit is tapped', async ({ world, anna }) => {
    const id = await anna.report('Broken lamp');
    await world.settle();
    const draft = await anna.fillIn('Leaking tap', [1], { id });
    const [first, second] = await Promise.all([anna.queue(draft), anna.queue(draft)]);
    expect(second).toBe(first);
    expect(await world.titles()).toEqual(['Broken lamp', 'Leaking tap']);
    expect(await world.photoWidths(first)).toEqual([1]);
  });

  it.for(['before', 'after'])(
    'loses no comment when the clash is seen %s sending',
    async (moment, { world, anna }) => {
      const caseId = await anna.report('Leaking tap');
      const id = world.newId();
      await world.actAs(world.school.anna, caseId, { id, type: 'commented', text: 'One' });
      if (moment === 'before') await anna.workspace.cache.load(caseId);
      await anna.comment(caseId, 'Two', id);
      await anna.account.refresh();
      expect(await world.timeline(caseId)).toEqual(['created', 'commented: One', 'commented: Two']);
      expect(anna.items).toEqual([]);
    },
  );

  it('is replaced on a photo', async ({ world, anna }) => {
    const first = await anna.fillIn('Broken lamp', [1]);
    await anna.submit(first);
    const photos = [{ ...(await anna.takePhotos([2]))[0]!, id: first.photos[0]!.id }];
    const id = await anna.report('Leaking tap', [], { photos });
    expect(await world.photoWidths(id)).toEqual([2]);
  });

  it.for(['text', 'photos'])(
    'is replaced on a draft with other %s than the report',
    async (difference, { world, anna }) => {
      anna.phone.goOffline();
      const draft = await anna.fillIn('Leaking tap', [1]);
      await anna.queue(draft);
      const photos = [...draft.photos, ...(await anna.takePhotos([2]))];
      const change = difference === 'text' ? { title: 'Broken lamp' } : { photos };
      await anna.workspace.drafts.put(REPORT_DRAFT, { ...draft, ...change });

      const app = await anna.restart();
      await app.phone.goOnline();
      const id = await app.submit(app.workspace.drafts.get(REPORT_DRAFT) as ReportDraft);
      expect(await world.photoWidths(draft.id)).toEqual([1]);
      expect(await world.photoWidths(id)).toEqual(difference === 'text' ? [1] : [1, 2]);
      expect(await world.cases()).toHaveLength(2);
    },
  );
});

describe('two tabs', () => {
  it('each queue a report, and each is sent once', async ({ world, anna }) => {
    const other = await anna.phone.open();
    anna.phone.goOffline();
    const drafts = [await anna.fillIn('Leaking tap', [1]), await other.fillIn('Broken lamp', [2])];
    await Promise.all([anna.submit(drafts[0]!), other.submit(drafts[1]!)]);
    await world.settle();
    expect([anna.items.length, other.items.length]).toEqual([2, 2]);

    await anna.phone.goOnline();
    expect(await world.titles()).toEqual(['Broken lamp', 'Leaking tap']);
    expect(anna.phone.link.writes).toHaveLength(4);
    expect([anna.items, other.items]).toEqual([[], []]);
  });

  it('both keep showing a report while one of them sends it', async ({ world, anna }) => {
    const other = await anna.phone.open();
    anna.phone.link.spoil(/^POST/, { requestDelay: SECOND });
    const id = await anna.report('Leaking tap', [1]);
    await world.settle();
    const photoCounts = new Set();
    other.workspace.store.subscribe(() => photoCounts.add(other.view(id)?.photos.length));
    await world.pass(MINUTE);
    expect(other.items).toEqual([]);
    expect(photoCounts).toEqual(new Set([1]));
  });

  it("leave each other's draft alone", async ({ world, anna }) => {
    const other = await anna.phone.open();
    const first = await anna.fillIn('Leaking tap', [1]);
    const second = await other.fillIn('Broken lamp', [2]);
    await world.settle();
    await anna.submit(first);
    expect(await world.photoWidths(first.id)).toEqual([1]);
    expect((await other.restart()).workspace.drafts.get(REPORT_DRAFT)).toEqual(second);
  });

  it('submit one draft as one case', async ({ world, anna }) => {
    const other = await anna.phone.open();
    const draft = await anna.fillIn('Leaking tap', [1]);
    await Promise.all([anna.submit(draft), other.submit(draft)]);
    expect(await world.cases()).toMatchObject([{ id: draft.id, photos: [{}] }]);
  });

  it('take over from one that closes in mid-call', async ({ world, anna }) => {
    const other = await anna.phone.open();
    anna.phone.link.spoil(/^POST/, { lose: 'silently' }, 1);
    await anna.report('Leaking tap');
    await world.settle();
    anna.process.kill();
    await world.pass(MINUTE);
    expect(await world.titles()).toEqual(['Leaking tap']);
    expect(other.items).toEqual([]);
  });
});
