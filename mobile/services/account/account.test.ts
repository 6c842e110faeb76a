import { describe, expect } from 'vitest';
import { HOUR, SECOND, it } from '../../test/services/fixtures';
import { REPORT_DRAFT } from '../drafts/drafts';

it('opens signed in with no connection, with all that a report needs', async ({ world, anna }) => {
  const id = await anna.report('Leaking tap', [1]);
  await world.actAs(world.school.maria, id, { type: 'commented', text: 'On my way' });
  await anna.phone.foreground();
  const refreshedAt = world.clock.now();
  anna.process.kill();
  await world.pass(HOUR);

  anna.phone.link.spoil(/./, { lose: 'silently' });
  const app = await anna.phone.launch();
  expect(app.titles()).toEqual(['Leaking tap']);
  expect(app.state.directory).toMatchObject({ refreshedAt, sites: [{ name: 'Main campus' }] });
  const { events, photos } = app.view(id)!;
  expect(events[1]?.text).toBe('On my way');
  expect(await app.workspace.images.uriOf(photos[0]!.id, 'thumb')).toMatch(/^file:/);

  const site = app.workspace.trees.open(world.school.room101.siteId);
  await world.settle();
  expect(site.get().tree?.search('101', 5)).toMatchObject([{ location: { name: 'Room 101' } }]);
});

it('refuses a wrong code and stays signed out', async ({ world }) => {
  const { account } = await world.phone().open();
  await account.requestCode(world.school.anna.email);
  await expect(account.verifyCode(world.school.anna.email, 'wrong')).rejects.toMatchObject({
    code: 'invalid_code',
  });
  expect(account.get()).toEqual({ isReady: true, session: null, hasExpired: false });
});

it('sends queued work when its author signs in after the token ended', async ({ world, anna }) => {
  anna.phone.goOffline();
  const id = await anna.report('Leaking tap', [1]);
  await world.endToken(anna.session!.token);
  await anna.phone.goOnline();
  await world.pass(HOUR);
  expect(anna.account.get()).toMatchObject({ session: null, hasExpired: true });
  expect(await world.cases()).toEqual([]);

  await anna.signIn(world.school.anna);
  expect(await world.cases()).toMatchObject([{ id, photos: [{ width: 1 }] }]);
});

describe('a shared phone', () => {
  it("neither shows nor sends one member's work for the next", async ({ world, anna: app }) => {
    const { anna, head } = world.school;
    app.phone.goOffline();
    const id = await app.report('Leaking tap', [1]);
    const draft = await app.fillIn('Half written', [2]);
    await app.account.signOut();
    await app.phone.goOnline();

    await app.signIn(head);
    await world.pass(HOUR);
    expect([app.items, app.titles(), app.workspace.drafts.count()]).toEqual([[], [], 0]);
    expect(app.phone.link.writes).toEqual([]);

    await app.account.signOut();
    await app.signIn(anna);
    expect(await world.cases()).toMatchObject([{ id, reporterId: anna.id, photos: [{}] }]);
    expect(app.workspace.drafts.get(REPORT_DRAFT)).toEqual(draft);
  });

  it('keeps nothing of the cache, and lets no late reply refill it', async ({ world, anna }) => {
    const { disk, link } = anna.phone;
    await anna.report('Leaking tap', [1]);
    await world.settle();
    await anna.phone.foreground();
    expect(disk.keysWith('/images/')).toHaveLength(1);
    link.spoil(/^GET/, { replyDelay: 5 * SECOND });
    await anna.phone.foreground();
    link.mend();

    await anna.account.signOut();
    await anna.signIn(world.school.ben);
    await world.pass(HOUR);
    expect(anna.titles()).toEqual([]);
    expect(anna.session?.me.member?.id).toBe(world.school.ben.id);
    const { id } = world.school.anna;
    expect(disk.keysWith(id)).toEqual([`v1/${id}/places/all`]);
  });
});

describe('signing out', () => {
  it('works offline, and the server is told after a restart', async ({ world, anna }) => {
    const { token } = anna.session!;
    anna.phone.goOffline();
    await anna.account.signOut();
    const app = await anna.restart();
    expect(app.account.get()).toEqual({ isReady: true, session: null, hasExpired: false });
    expect(await world.isValid(token)).toBe(true);

    await app.phone.goOnline();
    expect(await world.isValid(token)).toBe(false);
    expect([...app.phone.disk.values.values()].join()).not.toContain(token);
  });

  it('reaches a server that was down, with no word from the system', async ({ world, anna }) => {
    const { token } = anna.session!;
    anna.phone.link.isUp = false;
    await anna.account.signOut();
    await world.pass(30 * SECOND);
    anna.phone.link.isUp = true;
    await world.pass(10 * SECOND);
    expect(await world.isValid(token)).toBe(false);
  });

  it('works on a full disk', async ({ world, anna }) => {
    anna.phone.disk.capacity = 0;
    const { token } = anna.session!;
    await anna.account.signOut();
    expect(await world.isValid(token)).toBe(false);
    expect((await anna.restart()).session).toBeNull();
  });

  it('signs out the other tab too', async ({ world, anna }) => {
    const other = await anna.phone.open();
    await anna.account.signOut();
    await world.settle();
    expect(other.session).toBeNull();
    expect(anna.phone.disk.keysWith('/cache/')).toEqual([]);
  });
});

it('keeps the work of a deactivated member until they are back', async ({ world, anna }) => {
  anna.phone.goOffline();
  await anna.report('Leaking tap');
  await world.updateMember(world.school.anna, { active: false });
  await anna.phone.goOnline();
  await anna.signIn(world.school.anna);
  expect(anna.session?.workspace).toBeNull();

  await world.updateMember(world.school.anna, { active: true });
  await anna.phone.foreground();
  expect(await world.titles()).toEqual(['Leaking tap']);
});
