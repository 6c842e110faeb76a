import { describe, expect } from 'vitest';
import { HOUR, MINUTE, SECOND, it } from '../../test/services/fixtures';
import { SERVER_ERROR } from '../../test/services/network';
import { REPORT_DRAFT, type ReportDraft } from '../drafts/drafts';

describe('a kill', () => {
  it.for(['offline', 'online'])(
    'at any write after Submit, %s, leaves the draft or the report, whole',
    async (network, { world, anna }) => {
      const { phone } = anna;
      const survivors = new Set<string>();
      let app = anna;
      for (let writes = 0, wasKilled = true; wasKilled; writes++) {
        if (network === 'offline') phone.goOffline();
        const draft = await app.fillIn(`Report ${writes}`, [1, 2]);
        await world.settle();
        phone.disk.writesBeforeKill = writes;
        void app.submit(draft);
        await world.settle();
        wasKilled = !app.process.isAlive;
        phone.disk.writesBeforeKill = Infinity;

        phone.goOffline();
        app = await app.restart();
        const restored = app.workspace.drafts.get(REPORT_DRAFT) as ReportDraft | undefined;
        survivors.add(restored ? 'draft' : 'report');
        if (restored) {
          expect([restored, app.view(draft.id)]).toEqual([draft, null]);
          await app.submit(restored);
        }
        expect(app.view(draft.id)?.photos).toHaveLength(2);

        await phone.goOnline();
        expect(await world.photoWidths(draft.id)).toEqual([1, 2]);
        expect(await world.titles()).toHaveLength(writes + 1);
        expect(app.items).toEqual([]);
      }
      expect(survivors).toEqual(new Set(['draft', 'report']));
    },
  );

  it.for([{ requestDelay: SECOND }, { replyDelay: SECOND }])(
    'in mid-upload doubles no photo (%j)',
    async (fate, { world, anna }) => {
      anna.phone.link.spoil(/photos$/, fate, 1);
      const id = await anna.report('Leaking tap', [1, 2]);
      await world.settle();
      expect(anna.state.outbox.upload).not.toBeNull();
      const app = await anna.restart();
      await world.pass(MINUTE);
      expect(await world.photoWidths(id)).toEqual([1, 2]);
      expect(app.items).toEqual([]);
    },
  );

  it('leaves no unlisted photo behind for long, and never takes a listed one', async ({
    world,
    anna,
  }) => {
    anna.phone.goOffline();
    await anna.report('Leaking tap', [1]);
    await anna.fillIn('Broken lamp', [2]);
    const listed = anna.phone.disk.keysWith('/photos/');
    await anna.takePhotos([3]);
    anna.process.kill();
    await world.pass(25 * HOUR);
    await anna.phone.open();
    expect(anna.phone.disk.keysWith('/photos/')).toEqual(listed);
  });
});

it('opens and sends the rest when a stored value is damaged', async ({ world, anna }) => {
  const { disk } = anna.phone;
  anna.phone.goOffline();
  await anna.report('Leaking tap');
  await world.settle();
  disk.values.set(disk.keysWith('/cache/directory/')[0]!, '{"sites":[');
  await anna.restart();
  await anna.phone.goOnline();
  expect(await world.titles()).toEqual(['Leaking tap']);
});

describe('a full disk', () => {
  it('makes Submit say so, and keeps the draft', async ({ world, anna }) => {
    const draft = await anna.fillIn('Leaking tap', [1]);
    anna.phone.disk.capacity = 0;
    await expect(anna.submit(draft)).rejects.toMatchObject({ code: 'storage_full' });
    await expect(anna.takePhotos([2])).rejects.toMatchObject({ code: 'storage_full' });
    expect(anna.items).toEqual([]);
    expect(await world.titles()).toEqual([]);

    const app = await anna.restart();
    expect(app.workspace.drafts.get(REPORT_DRAFT)).toEqual(draft);
    app.phone.disk.capacity = Infinity;
    await app.submit(draft);
    expect(await world.photoWidths(draft.id)).toEqual([1]);
  });

  it('gives up cached cases for a report, and gets them back later', async ({ world, anna }) => {
    const { disk } = anna.phone;
    for (let n = 0; n < 5; n++) await world.reportAs(world.school.anna, `Old case ${n}`);
    await anna.phone.foreground();
    anna.phone.goOffline();
    disk.capacity = disk.used;
    await anna.report('Leaking tap', [1]);
    expect(disk.keysWith('/cache/cases/')).toEqual([]);
    expect(disk.keysWith('/outbox/')).toHaveLength(1);
    expect(disk.keysWith('/trees/')).not.toEqual([]);

    disk.capacity = Infinity;
    await world.pass(MINUTE);
    await anna.phone.goOnline();
    anna.phone.goOffline();
    expect((await anna.restart()).titles()).toHaveLength(6);
  });

  it('does not stop the sending that makes room', async ({ world, anna }) => {
    const { disk, link } = anna.phone;
    anna.phone.goOffline();
    const failing = await anna.report('Failing');
    const id = await anna.report('Leaking tap', [1, 2]);
    await anna.comment(id, 'Any news?');
    await world.settle();
    disk.capacity = 0;
    link.fate = (call) => call.id === failing && SERVER_ERROR;
    await anna.phone.goOnline();
    await world.pass(HOUR);

    expect(await world.cases()).toMatchObject([{ id, events: [{}, {}], photos: [{}, {}] }]);
    expect(link.writes).toHaveLength(5 + 4);
    expect(disk.keysWith('/photos/')).toEqual([]);
    expect(anna.items).toMatchObject([{ id: failing, state: 'failed' }]);

    link.mend();
    await anna.workspace.outbox.retry(anna.items[0]!);
    expect(await world.titles()).toEqual(['Failing', 'Leaking tap']);
  });

  it('lets a draft be cleared while another does not fit', async ({ anna }) => {
    const { drafts, newId } = anna.workspace;
    await anna.fillIn('Leaking tap');
    anna.phone.disk.capacity = 0;
    const remark = {
      kind: 'remark' as const,
      id: newId(),
      caseId: newId(),
      text: 'Hi',
      photos: [],
    };
    await expect(drafts.put('comment', remark)).rejects.toMatchObject({ code: 'storage_full' });
    await drafts.put(REPORT_DRAFT, null);
    expect(anna.phone.disk.keysWith('/drafts/')).toEqual([]);
  });
});

it.for([[[]], [[1]]])(
  'drains 200 reports with at most ten times the work of 20 (photos: %j)',
  async ([widths], { world }) => {
    async function workToDrain(count: number, app: Awaited<ReturnType<typeof world.signedIn>>) {
      const { disk, link } = app.phone;
      app.phone.goOffline();
      for (let n = 0; n < count; n++) await app.report(`Report ${n}`, widths);
      await world.settle();
      disk.work = link.calls.length = 0;
      await app.phone.goOnline();
      expect(app.items).toEqual([]);
      expect(disk.keysWith('/photos/')).toEqual([]);
      return { disk: disk.work, calls: link.calls.length };
    }
    const few = await workToDrain(20, await world.signedIn(world.school.anna));
    const many = await workToDrain(200, await world.signedIn(world.school.ben));
    expect(many.calls).toBeLessThanOrEqual(few.calls * 10);
    expect(many.disk).toBeLessThanOrEqual(few.disk * 10);
  },
);
