// What release 0.1 left on a janitor's phone. Every later release must open it and send it.
import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { it } from '../../test/services/fixtures';
import type { World } from '../../test/services/world';
import { REPORT_DRAFT, type ReportDraft } from '../drafts/drafts';

const FIXTURE = new URL('../../test/services/storedFormat1.json', import.meta.url);

interface Stored {
  /** The ids and the token that a server made, by what they stand for. */
  names: Record<string, string>;
  values: Record<string, unknown>;
  texts: Record<string, string>;
  jpegs: Record<string, string>;
}

/** The stored phone, with this server's ids in place of those that it was saved with. */
async function restorePhone(world: World) {
  const { orgId, anna, maria, room101, room102 } = world.school;
  const names: Stored['names'] = {
    orgId,
    memberId: maria.id,
    token: maria.token,
    siteId: room101.siteId,
    room101: room101.locationId,
    room102: room102.locationId,
    tapCaseId: (await world.reportAs(anna, 'Leaking tap')).id,
    doorCaseId: (await world.reportAs(maria, 'Stuck door')).id,
  };
  let text = readFileSync(FIXTURE, 'utf8');
  for (const [name, old] of Object.entries((JSON.parse(text) as Stored).names)) {
    text = text.replaceAll(old, names[name]!);
  }
  const { values, texts, jpegs } = JSON.parse(text) as Stored;
  const phone = world.phone();
  for (const [key, value] of Object.entries(values)) {
    phone.disk.values.set(key, JSON.stringify(value));
  }
  for (const [path, content] of Object.entries(texts)) phone.disk.files.set(path, content);
  for (const [path, base64] of Object.entries(jpegs)) {
    phone.disk.files.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  return { phone, tapCaseId: names.tapCaseId!, doorCaseId: names.doorCaseId! };
}

it('opens format 1 whole with no connection, and then sends it', async ({ world }) => {
  const { phone, tapCaseId, doorCaseId } = await restorePhone(world);
  phone.goOffline();
  const app = await phone.open();
  const { drafts, trees, outbox } = app.workspace;

  expect(app.session?.me.member).toMatchObject({ displayName: 'maria', role: 'janitor' });
  expect(app.titles().sort()).toEqual(['Broken lamp', 'Leaking tap', 'Stuck door']);
  expect(app.view(tapCaseId)).toMatchObject({ summary: { status: 'done' }, photos: [{}] });
  expect(app.state.places).toEqual([world.school.room101]);
  expect(drafts.get(`commented/${tapCaseId}`)).toMatchObject({ text: 'The washer was' });
  const site = trees.open(world.school.room101.siteId);
  await world.settle();
  expect(site.get().tree?.choosable.nodes).toHaveLength(3);

  await phone.goOnline();
  expect(app.items).toMatchObject([{ state: 'failed', payload: { text: 'Needs a new hinge' } }]);
  await outbox.retry(app.items[0]!);
  await app.submit(drafts.get(REPORT_DRAFT) as ReportDraft);

  expect(await world.timeline(doorCaseId)).toEqual(['created', 'commented: Needs a new hinge']);
  expect(await world.timeline(tapCaseId)).toEqual([
    'created',
    'accepted',
    'planned',
    'started',
    'completed: Fixed tap',
  ]);
  expect(await world.cases()).toMatchObject([
    { title: 'Wet floor', locationPath: 'Building A › Room 102', photos: [{ width: 5 }] },
    {
      title: 'Broken lamp',
      description: 'By the door',
      priority: 'urgent',
      photos: [{ width: 2 }, { width: 3 }],
    },
    { title: 'Stuck door', photos: [{ width: 1 }] },
    { title: 'Leaking tap', plannedDate: '2027-03-02', photos: [{ width: 4 }] },
  ]);
  expect(app.items).toEqual([]);
});
