import { expect, test } from './support/fixtures';
import { memberOf, row } from './support/management';
import { button, dialog, field, report, shown, tab } from './support/steps';

const toggle = (page, name) => page.getByRole('switch', { name });

test('12. Deletion request', async ({ school, phoneOf }) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await tab(page, 'Profile').click();
  await button(page, 'Request data deletion').click();
  await expect(dialog(page)).toContainText('The text of your cases and comments stays');
  expect(await teacher.call('GET', '/me')).toMatchObject({ deletionRequest: null });
  await button(page, 'Request deletion').click();

  await expect(page.getByRole('alert')).toHaveText('Your deletion request has been recorded');
  expect(await teacher.call('GET', '/me')).toMatchObject({
    deletionRequest: { status: 'pending' },
  });
  await page.reload();
  await expect(shown(page, 'Deletion pending')).toBeVisible();
});

test('the last administrator is warned when alone, and otherwise must hand over', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await tab(page, 'Profile').click();
  await button(page, 'Request data deletion').click();
  await expect(dialog(page)).toContainText('the whole organization is erased');

  await school.add('reporter', 'teacher');
  await button(page, 'Request deletion').click();
  await expect(dialog(page).getByRole('alert')).toContainText('at least one active administrator');
});

test('the name and quickly flipped switches are all saved', async ({ school, phoneOf }) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await tab(page, 'Profile').click();
  await row(page, 'Name').click();
  await field(page, 'Name').fill('  Åsa  ');
  // Another device of theirs makes this one's version stale.
  await teacher.call('PUT', '/me', { version: 1, notifications: { urgent: false } });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Åsa' })).toBeVisible();

  await toggle(page, 'Comments').click();
  await shown(page, 'Status changes').click();
  await toggle(page, 'Urgent cases').press('Space');
  await expect
    .poll(() => memberOf(school, teacher.email))
    .toMatchObject({
      displayName: 'Åsa',
      notifications: { urgent: true, assignments: true, status: false, comments: false },
    });
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
});

test('offline, a switch goes back and says why, and signing out warns of unsent work', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(await school.add('reporter', 'teacher'));
  await report(page, { title: 'Sent in time' });
  await expect(page.getByRole('listitem')).toHaveText([/teacher reported this(?!.*Not sent)/]);
  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await report(page, { title: 'Still here' });
  await field(page, 'Comment').fill('Half a thought');
  await button(page, 'Back').click();

  await tab(page, 'Profile').click();
  await expect(shown(page, 'Offline. Changes here need a connection.')).toBeVisible();
  await toggle(page, 'Comments').click();
  await expect(page.getByRole('alert')).toContainText('The change was not saved');
  await expect(toggle(page, 'Comments')).toBeChecked();

  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 item has not been sent. 1 draft is unfinished.');
  await button(dialog(page), 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});
