import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { changeMember, memberOf, openMember, row } from './support/management';
import { muteLiveUpdates } from './support/network';
import { button, dialog, field, radio, shown, signIn, tab } from './support/steps';

async function invite(page, email) {
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send invite').click();
}

const addSite = (school, name) => school.admin.call('PUT', `/sites/${randomUUID()}`, { name });

async function janitorWithCases(school, count) {
  const janitor = await school.add('janitor', 'janitor');
  const ids: string[] = [];
  while (ids.length < count) {
    const { id } = await school.report(school.admin);
    await school.act(janitor, id, 'accepted');
    ids.push(id);
  }
  return {
    janitor,
    read: () => Promise.all(ids.map((id) => school.admin.call('GET', `/cases/${id}`))),
  };
}

test('3. Invite', async ({ school, phoneOf }) => {
  await school.report(school.admin);
  const email = school.addressOf('teacher');
  const admin = await phoneOf(school.admin);
  await tab(admin, 'People').click();
  await invite(admin, email);
  await expect(row(admin, email)).toContainText('Reporter · Main campus');

  const teacher = await phoneOf({ email });
  await expect(shown(teacher, 'No cases yet')).toBeVisible();
  await expect(teacher.getByRole('tab')).toHaveText(['Cases', 'Profile']);
  expect(await memberOf(school, email)).toMatchObject({ role: 'reporter', active: true });
});

test('Anna@… invited and anna@… signing in are one person', async ({ school, phoneOf }) => {
  const admin = await phoneOf(school.admin);
  await tab(admin, 'People').click();
  await invite(admin, ` ${school.addressOf('Anna')} `);
  await expect(radio(admin, 'Invites (1)')).toBeChecked();
  await expect(
    shown(await phoneOf({ email: school.addressOf('anna') }), 'No cases yet'),
  ).toBeVisible();

  await invite(admin, school.addressOf('ANNA'));
  await expect(dialog(admin).getByRole('alert')).toHaveText('That person is already a member.');
  await expect(field(admin, 'E-mail')).toHaveValue(school.addressOf('ANNA'));
});

test('an invite needs an address and a site, and can be revoked', async ({ school, phoneOf }) => {
  await addSite(school, 'Annex');
  const email = school.addressOf('janitor');
  const page = await phoneOf(school.admin);
  await tab(page, 'People').click();
  await invite(page, 'not an address');
  await expect(dialog(page).getByRole('alert')).toHaveText([
    /Enter an e-mail address/,
    'Choose at least one site.',
  ]);
  await field(page, 'E-mail').fill(email);
  await radio(page, 'Janitor').click();
  await page.getByRole('checkbox', { name: 'Annex' }).click();
  await button(page, 'Send invite').click();
  await expect(row(page, email)).toContainText('Janitor · Annex');

  await row(page, email).click();
  await button(page, 'Revoke').click();
  await expect(shown(page, 'No pending invites')).toBeVisible();
  await expect(button(await phoneOf({ email }), 'Create organization')).toBeVisible();
});

test('11. Last administrator', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin);
  await openMember(page, school.admin.email);
  await radio(page, 'Janitor').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('needs at least one active administrator');
  expect(await memberOf(school, school.admin.email)).toMatchObject({ role: 'admin' });

  await school.add('admin', 'successor');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab')).toHaveText(['Cases', 'Plan', 'Profile']);
});

test('deactivating a janitor says how many cases it releases, and ends their access', async ({
  school,
  phoneOf,
}) => {
  const { janitor, read } = await janitorWithCases(school, 2);
  const [admin, theirs] = [await phoneOf(school.admin), await phoneOf(janitor)];
  await expect(shown(theirs, 'Leaking tap')).toHaveCount(2);
  await openMember(admin, janitor.email);
  await button(admin, 'Deactivate').click();
  await expect(dialog(admin)).toContainText('2 unfinished cases will return to open');
  await button(dialog(admin), 'Deactivate').click();

  await expect(row(admin, 'janitor')).toContainText('Deactivated');
  await expect(field(theirs, 'E-mail')).toBeVisible();
  expect(await read()).toMatchObject(Array(2).fill({ status: 'open', assigneeId: null }));

  await row(admin, 'janitor').click();
  await button(admin, 'Reactivate').click();
  await expect(row(admin, 'janitor')).not.toContainText('Deactivated');
});

test('taking a janitor off a site asks first, and a conflict keeps the choice', async ({
  server,
  school,
  newPhone,
}) => {
  const { janitor, read } = await janitorWithCases(school, 1);
  await addSite(school, 'Annex');
  const page = await newPhone();
  await muteLiveUpdates(page);
  await signIn(page, server, school.admin.email);
  await openMember(page, janitor.email);
  for (const name of ['Annex', 'Main campus']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('1 unfinished case will return to open');

  await changeMember(school, janitor.email, { role: 'admin' });
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Someone else has just changed this');
  await expect(radio(page, 'Administrator')).toBeChecked();
  await radio(page, 'Janitor').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Annex']);
  await button(page, 'Save').click();
  await button(dialog(page), 'Save').click();
  await expect(row(page, 'janitor')).toContainText('Janitor · Annex');
  expect(await read()).toMatchObject([{ status: 'open' }]);
});

test('People says that it needs a connection, and loads on a reconnect', async ({
  school,
  phoneOf,
}) => {
  await school.add('janitor', 'jose');
  const page = await phoneOf(school.admin);
  await shown(page, 'No cases yet').waitFor();
  await page.context().setOffline(true);
  await tab(page, 'People').click();
  await expect(shown(page, 'Offline. This screen needs a connection.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(row(page, 'admin (you)')).toBeVisible();
  await field(page, 'Search people').fill('JOSÉ');
  await expect(row(page, 'jose')).toBeVisible();
  await expect(row(page, 'admin (you)')).toBeHidden();
});

test('an administration address leads anyone else to Cases', async ({
  server,
  school,
  phoneOf,
}) => {
  const page = await phoneOf(await school.add('janitor', 'janitor'));
  for (const path of ['sites', 'people', `sites/${school.site.id}`, `people/${school.admin.id}`]) {
    await page.goto(`${server.url}/${path}`);
    await expect(shown(page, 'No cases yet')).toBeVisible();
    await expect(page).toHaveURL(`${server.url}/`);
  }
});
