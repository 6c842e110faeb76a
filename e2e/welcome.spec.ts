import { expect, test } from './support/fixtures';
import { changeMember, editDatabase, loseNextReply, row } from './support/management';
import { foundSchool } from './support/school';
import { startServer } from './support/server';
import { button, dialog, field, shown, signIn, tab } from './support/steps';

async function createOrganization(page, name = 'North School') {
  await field(page, 'Organization name').fill(name);
  await field(page, 'First site name').fill('Main campus');
  await button(page, 'Create organization').click();
}

const invite = (school, email, role = 'reporter') =>
  school.admin.call('POST', '/invites', { email, role });

test('1. New organization', async ({ school, phoneOf }) => {
  const page = await phoneOf({ email: school.addressOf('founder') });
  await expect(page.getByRole('heading', { name: 'Create Organization' })).toBeVisible();
  await button(page, 'Create organization').click();
  await expect(shown(page, 'Fill this in.')).toHaveCount(2);

  await createOrganization(page);
  await expect(page).toHaveURL(/\/sites$/);
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    'Main campusNo locations yet',
    'Add site',
  ]);
  await tab(page, 'Profile').click();
  await expect(shown(page, 'Administrator · North School')).toBeVisible();
});

test('a lost reply to Create makes one organization', async ({ school, phoneOf }) => {
  const page = await phoneOf({ email: school.addressOf('founder') });
  await loseNextReply(page, '**/api/organizations');
  await createOrganization(page);
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'Organization name')).toHaveValue('North School');

  await button(page, 'Create organization').click();
  await expect(row(page, 'Main campus')).toHaveCount(1);
});

test('someone who expected an invite checks again, and joins', async ({ school, phoneOf }) => {
  const email = school.addressOf('early');
  const page = await phoneOf({ email });
  await button(page, 'Check again').click();
  await expect(shown(page, 'There is no invite for you yet.')).toBeVisible();

  await invite(school, email);
  await button(page, 'Check again').click();
  await row(page, 'Join North School').click();
  await expect(shown(page, 'No cases yet')).toBeVisible();
});

test('several invites give a choice', async ({ server, school, phoneOf }) => {
  const email = school.addressOf('wanted');
  await invite(school, email, 'reporter');
  await invite(await foundSchool(server), email, 'janitor');
  const page = await phoneOf({ email });
  await expect(row(page, 'Join North School')).toHaveCount(2);

  await button(page, 'Create an organization instead').click();
  await button(page, 'Show my invites').click();
  await row(page, 'Janitor').click();
  await expect(page.getByRole('tab')).toHaveText(['Cases', 'Plan', 'Profile']);
});

test('an expired invite joins nothing, and can be sent again', async ({ newPhone }, testInfo) => {
  const dataDir = testInfo.outputPath('data');
  const server = await startServer({ env: { DATA_DIR: dataDir } });
  try {
    const school = await foundSchool(server);
    const email = school.addressOf('late');
    await invite(school, email);
    editDatabase(dataDir, (database) =>
      database.prepare('UPDATE invites SET "expiresAt" = ?').run('2020-01-01T00:00:00.000Z'),
    );
    const [late, admin] = [await newPhone(), await newPhone()];
    await signIn(late, server, email);
    await expect(shown(late, 'Your invite to North School has expired.')).toBeVisible();

    await signIn(admin, server, school.admin.email);
    await tab(admin, 'People').click();
    await admin.getByRole('radio', { name: 'Invites (1)' }).click();
    await row(admin, 'Expired').click();
    await button(admin, 'Send again').click();
    await expect(row(admin, email)).toContainText('Expires');

    await button(late, 'Check again').click();
    await row(late, 'Join North School').click();
    await expect(shown(late, 'No cases yet')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('a deactivated member is told so, and can request deletion and sign out', async ({
  school,
  phoneOf,
}) => {
  const teacher = await school.add('reporter', 'teacher');
  await changeMember(school, teacher.email, { active: false });
  const page = await phoneOf(teacher);
  await expect(shown(page, 'Your membership has been deactivated.')).toBeVisible();
  await expect(button(page, 'Create organization')).toBeHidden();

  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await expect(shown(page, 'Deletion pending')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('someone who made an organization before their invite came joins from Profile', async ({
  school,
  phoneOf,
}) => {
  const email = school.addressOf('hasty');
  const page = await phoneOf({ email });
  await createOrganization(page, 'Made by mistake');
  await expect(page).toHaveURL(/\/sites$/);
  await invite(school, email);

  await tab(page, 'Profile').click();
  await row(page, 'Join North School').click();
  await expect(dialog(page)).toContainText(/Leave Made by mistake\?.*will be erased/);
  await button(dialog(page), 'Join North School').click();
  await expect(page.getByRole('tab')).toHaveText(['Cases', 'Profile']);
  await tab(page, 'Profile').click();
  await expect(shown(page, 'Reporter · North School')).toBeVisible();
});
