import { describe, expect } from 'vitest';
import { HOUR, MINUTE, SECOND, it } from '../../test/services/fixtures';
import { BAD_GATEWAY, CAPTIVE_PORTAL, SERVER_ERROR, slowDown } from '../../test/services/network';
import type { Call } from '../../test/services/network';

const REPORTS = /^POST \/cases$/;
const gapsBetween = (calls: Call[]) => calls.slice(1).map(({ at }, n) => at - calls[n]!.at);

it('sends a first-ever offline report with 3 photos after a restart', async ({ world, anna }) => {
  anna.phone.goOffline();
  const id = await anna.report('Leaking tap', [1, 2, 3], { description: 'Under the sink' });
  const app = await anna.restart();
  expect(app.view(id)).toMatchObject({ summary: { title: 'Leaking tap' }, unsent: [{ id }] });
  expect(app.view(id)?.photos).toHaveLength(3);

  await app.phone.goOnline();
  expect(await world.cases()).toMatchObject([
    { id, description: 'Under the sink', photos: [{ width: 1 }, { width: 2 }, { width: 3 }] },
  ]);
  expect(app.items).toEqual([]);
  expect(app.view(id)?.photos.map(({ queued }) => queued)).toEqual(Array(3).fill(undefined));
  expect(app.phone.disk.keysWith('/photos/')).toEqual([]);
});

describe('a lost reply', () => {
  it('leaves one case, comment and photo, on the server and on screen', async ({ world, anna }) => {
    const tried = new Set();
    anna.phone.link.fate = ({ id }) =>
      !!id && !tried.has(id) && !!tried.add(id) && { lose: 'reply' };
    const id = await anna.report('Leaking tap', [1]);
    await anna.comment(id, 'It is getting worse');

    const once = { events: [{ type: 'created' }, { type: 'commented' }], photos: [{}] };
    for (let seconds = 0; seconds < 12; seconds++) {
      await world.pass(SECOND);
      expect(anna.titles()).toEqual(['Leaking tap']);
      expect(anna.view(id)).toMatchObject(once);
    }
    expect(tried.size).toBe(3);
    expect(await world.cases()).toMatchObject([once]);
    expect(anna.items).toEqual([]);
  });

  it('counts as sent once a refresh shows it, also after five', async ({ world, anna }) => {
    anna.phone.link.spoil(/^POST \/cases/, { lose: 'reply' });
    await anna.report('Leaking tap', [1]);
    await world.pass(HOUR);
    expect(anna.items).toMatchObject([{ state: 'failed' }]);

    await anna.account.refresh();
    await world.pass(HOUR);
    await anna.account.refresh();
    await world.settle();
    expect(anna.items).toEqual([]);
    expect(await world.cases()).toMatchObject([{ photos: [{ width: 1 }] }]);
  });

  it('is no refusal when the room is archived meanwhile', async ({ world, anna }) => {
    anna.phone.link.spoil(REPORTS, { lose: 'reply' }, 1);
    await anna.report('Leaking tap');
    await world.settle();
    await world.archive(world.school.room101);
    await world.pass(5 * SECOND);
    expect(anna.items).toEqual([]);
    expect(await world.cases()).toHaveLength(1);
  });
});

describe('photos', () => {
  it('retries only the one that failed', async ({ world, anna }) => {
    const draft = await anna.fillIn('Leaking tap', [1, 2, 3]);
    const [first, second, third] = draft.photos.map(({ id }) => id);
    anna.phone.link.fate = ({ id }) => id === second && SERVER_ERROR;
    await anna.submit(draft);
    await world.settle();
    expect(await world.photoWidths(draft.id)).toEqual([1, 3]);
    expect(anna.items).toMatchObject([{ state: 'sent', photos: [{ id: second, attempts: 1 }] }]);

    anna.phone.link.mend();
    await world.pass(5 * SECOND);
    expect(await world.photoWidths(draft.id)).toEqual([1, 2, 3]);
    const sent = anna.phone.link.writes.map(({ id }) => id);
    expect(sent).toEqual([draft.id, first, second, third, second]);
  });

  it('never delay text', async ({ world, anna }) => {
    anna.phone.link.spoil(/photos$/, { lose: 'silently' });
    const id = await anna.report('Leaking tap', [1]);
    await world.settle();
    await anna.comment(id, 'Any news?');
    await anna.report('Broken lamp');
    expect(await world.titles()).toEqual(['Broken lamp', 'Leaking tap']);
    expect(await world.timeline(id)).toEqual(['created', 'commented: Any news?']);
  });

  it('shows a missing file as the cause, and sends the rest', async ({ world, anna }) => {
    const draft = await anna.fillIn('Leaking tap', [1, 2]);
    anna.phone.disk.files.delete(draft.photos[0]!.path);
    await anna.submit(draft);
    expect(await world.photoWidths(draft.id)).toEqual([2]);
    expect(anna.items).toMatchObject([{ photos: [{ lastError: 'photo_missing' }] }]);

    await anna.workspace.outbox.discard(anna.items[0]!);
    expect(anna.items).toEqual([]);
  });
});

describe('a failing server', () => {
  it('gets five tries, and then waits for Retry across a restart', async ({ world, anna }) => {
    const { link } = anna.phone;
    const draft = await anna.fillIn('Leaking tap');
    link.fate = ({ id }) => id === draft.id && SERVER_ERROR;
    await anna.submit(draft);
    await anna.comment(draft.id, 'Held back');
    await anna.report('Broken lamp');
    expect(await world.titles()).toEqual(['Broken lamp']);

    await world.pass(HOUR);
    const tries = link.writes.filter(({ id }) => id === draft.id);
    expect(gapsBetween(tries)).toEqual([5 * SECOND, 30 * SECOND, 2 * MINUTE, 2 * MINUTE]);

    link.mend();
    const app = await anna.restart();
    await app.phone.foreground();
    await world.pass(HOUR);
    expect(app.items).toMatchObject([
      { state: 'failed', attempts: 5, lastError: 'internal' },
      { state: 'waiting', attempts: 0 },
    ]);

    await app.workspace.outbox.retry(app.items[0]!);
    expect(await world.timeline(draft.id)).toEqual(['created', 'commented: Held back']);
    expect(app.items).toEqual([]);
  });

  it('is given the pause that a 429 asks for, at no cost', async ({ world, anna }) => {
    anna.phone.link.spoil(REPORTS, slowDown(45), 6);
    await anna.report('Leaking tap');
    await world.pass(10 * SECOND);
    await anna.phone.foreground();
    expect(anna.items).toMatchObject([{ attempts: 0, lastError: 'rate_limited' }]);

    await world.pass(HOUR);
    expect(gapsBetween(anna.phone.link.writes)).toEqual(Array(6).fill(45 * SECOND));
    expect(await world.titles()).toEqual(['Leaking tap']);
  });

  it('is tried again on time when the clock is put back', async ({ world, anna }) => {
    anna.phone.link.spoil(REPORTS, SERVER_ERROR, 1);
    const id = await anna.report('Leaking tap');
    await anna.comment(id, 'First');
    await world.settle();
    anna.phone.clockError = -24 * HOUR;
    await anna.comment(id, 'Second');
    await world.pass(5 * SECOND);
    expect(await world.timeline(id)).toEqual(['created', 'commented: First', 'commented: Second']);
  });
});

describe('the network', () => {
  it('costs no attempt in eight hours offline', async ({ world, anna }) => {
    anna.phone.goOffline();
    const id = await anna.report('Leaking tap', [1]);
    await anna.comment(id, 'Any news?');
    await world.pass(8 * HOUR);
    expect(anna.items).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
    expect(anna.phone.link.writes).toEqual([]);

    await anna.phone.goOnline();
    expect(await world.cases()).toMatchObject([{ events: [{}, {}], photos: [{}] }]);
  });

  it('costs no attempt when it goes in mid-call', async ({ world, anna }) => {
    anna.phone.link.spoil(REPORTS, { replyDelay: SECOND });
    await anna.report('Leaking tap');
    await world.settle();
    anna.phone.goOffline();
    await world.pass(HOUR);
    expect(anna.items).toMatchObject([{ state: 'waiting', attempts: 0 }]);
  });

  it.for([
    ['a silent server', { lose: 'silently' }],
    ['a captive portal', CAPTIVE_PORTAL],
    ['a proxy with no server', BAD_GATEWAY],
  ] as const)('keeps the item behind %s, and sends it after', async ([, fate], { world, anna }) => {
    anna.phone.link.spoil(/./, fate);
    await anna.report('Leaking tap');
    await world.pass(31 * SECOND);
    expect(anna.items).toMatchObject([{ state: 'waiting', lastError: 'network' }]);
    expect(anna.account.connection.get()).toBe('unreachable');
    await world.pass(HOUR);
    expect(anna.items).toMatchObject([{ state: 'failed', attempts: 5 }]);

    anna.phone.link.mend();
    await world.pass(25 * SECOND);
    expect(await world.titles()).toEqual(['Leaking tap']);
    expect(anna.items).toEqual([]);
  });

  it('gives up on a call after 15 seconds', async ({ world, anna }) => {
    anna.phone.link.spoil(REPORTS, { lose: 'silently' }, 1);
    await anna.report('Leaking tap');
    await world.pass(MINUTE);
    expect(gapsBetween(anna.phone.link.writes)).toEqual([15 * SECOND + 5 * SECOND]);
  });

  it('takes no reply about another case for success', async ({ world, anna }) => {
    const other = await world.reportAs(world.school.anna, 'Broken lamp');
    const answer = { status: 200, headers: {}, body: Buffer.from(JSON.stringify(other)) };
    anna.phone.link.spoil(REPORTS, { answer });
    await anna.report('Leaking tap');
    await world.settle();
    expect(anna.items).toMatchObject([{ state: 'waiting', lastError: 'network' }]);
  });

  it('is used when the system wrongly says offline', async ({ world, anna }) => {
    anna.phone.hint(false);
    await anna.report('Leaking tap', [1]);
    await world.pass(10 * SECOND);
    expect(await world.cases()).toMatchObject([{ photos: [{}] }]);
    expect(anna.account.connection.get()).toBe('online');
  });

  it('is still probed after the hint flickers during a probe', async ({ world, anna }) => {
    const { phone } = anna;
    phone.link.spoil(/health/, { lose: 'silently' });
    phone.goOffline();
    phone.link.isUp = true;
    await world.pass(11 * SECOND);
    await phone.goOnline();
    phone.hint(false);
    await anna.report('Leaking tap');
    await world.pass(20 * SECOND);
    phone.link.mend();
    await world.pass(MINUTE);
    expect(await world.titles()).toEqual(['Leaking tap']);
  });

  it('sets off no storm of calls when only some get through', async ({ world, anna }) => {
    const { link } = anna.phone;
    link.fate = ({ route }) => {
      if (link.calls.length > 1000) return { lose: 'silently' };
      return !route.startsWith('GET /cases') && { lose: 'request' };
    };
    await anna.report('Leaking tap');
    await anna.phone.foreground();
    await world.pass(MINUTE);
    expect(link.calls.length).toBeLessThan(150);

    link.mend();
    await world.pass(MINUTE);
    expect(await world.titles()).toEqual(['Leaking tap']);
  });

  it.for(['foreground', 'cold start'])('gets a new round on a %s', async (way, { world, anna }) => {
    anna.phone.link.spoil(REPORTS, { lose: 'request' }, 5);
    await anna.report('Leaking tap');
    await world.pass(HOUR);
    expect(anna.items).toMatchObject([{ state: 'failed', lastError: 'network' }]);
    await (way === 'foreground' ? anna.phone.foreground() : anna.restart());
    expect(await world.titles()).toEqual(['Leaking tap']);
  });
});
