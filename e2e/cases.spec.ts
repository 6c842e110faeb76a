import { expect, test } from './support/fixtures';
import { button, openCase, radio, shown, signIn } from './support/steps';

test('10. Reporter visibility', async ({ server, school, phoneOf }) => {
  const [teacher, nurse] = [
    await school.add('reporter', 'teacher'),
    await school.add('reporter', 'nurse'),
  ];
  const { id } = await school.report(teacher, { title: 'Broken chair' });
  await school.report(nurse, { title: 'Blocked drain' });

  const [teacherPhone, nursePhone] = [await phoneOf(teacher), await phoneOf(nurse)];
  await expect(shown(teacherPhone, 'Broken chair')).toBeVisible();
  await expect(shown(nursePhone, 'Blocked drain')).toBeVisible();
  await expect(shown(teacherPhone, 'Blocked drain')).toBeHidden();
  await expect(shown(nursePhone, 'Broken chair')).toBeHidden();
  await expect(nursePhone.getByRole('tab')).toHaveText(['Cases', 'Profile']);

  await nursePhone.goto(`${server.url}/cases/${id}`);
  await expect(shown(nursePhone, 'This case is not available')).toBeVisible();
});

test('a browser that is never idle still fills the list', async ({ school, phoneOf }) => {
  for (let count = 1; count <= 12; count++)
    await school.report(school.admin, { title: `Fault ${count}` });
  const page = await phoneOf(school.admin);
  await expect(shown(page, 'Fault 12')).toBeVisible();
  await page.addInitScript(() => {
    window.requestIdleCallback = (task, options) =>
      options?.timeout ? setTimeout(task, options.timeout) : -1;
  });
  await page.reload();
  await expect(shown(page, 'Fault 1')).toBeVisible();
});

test('the list pages to its end, and chips filter it', async ({ school, phoneOf }) => {
  const oldest = await school.report(school.admin, { title: 'The oldest', priority: 'urgent' });
  await school.act(school.admin, oldest.id, 'cancelled');
  for (let count = 1; count <= 60; count++)
    await school.report(school.admin, { title: `Fault ${count}` });
  const page = await phoneOf(school.admin);
  await expect(button(page, /^Fault 60/)).toContainText(
    /Building A › Floor 1 › Room 101.*Open.*Normal.*(Just now|min ago)/,
  );

  await button(page, /^Fault 60/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'The oldest')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await button(page, 'Priority').click();
  await radio(page, 'Urgent').click();
  await expect(button(page, /Room 101/)).toHaveText([/The oldest/]);
  await button(page, 'Status').click();
  await radio(page, 'Unfinished').click();
  await expect(shown(page, 'No cases match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shown(page, 'Fault 60')).toBeVisible();
});

test('a failed load says so, and Retry mends it', async ({ server, school, newPhone }) => {
  await school.report(school.admin);
  const page = await newPhone();
  // A socket that connects would load the list again by itself.
  await page.routeWebSocket(/socket/, () => undefined);
  await page.route('**/api/cases?*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }),
  );
  await signIn(page, server, school.admin.email);
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await expect(shown(page, 'No cases yet')).toBeHidden();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await openCase(page, 'Leaking tap');
});

test('lists follow changes live, and catch up after a reconnect', async ({ school, phoneOf }) => {
  const [janitor, colleague] = [
    await school.add('janitor', 'janitor'),
    await school.add('janitor', 'colleague'),
  ];
  const page = await phoneOf(janitor);
  await expect(shown(page, 'No cases yet')).toBeVisible();
  const { id } = await school.report(school.admin, { title: 'Wet floor' });
  await expect(shown(page, 'Wet floor')).toBeVisible();

  await page.context().setOffline(true);
  await school.act(colleague, id, 'accepted');
  await school.report(school.admin, { title: 'Dark stairs' });
  await page.context().setOffline(false);
  await expect(shown(page, 'Dark stairs')).toBeVisible();
  await expect(shown(page, 'Wet floor')).toBeHidden();
});

test("an unknown address leads back to the cases, and so does the router's own site map", async ({
  server,
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  for (const path of ['/nowhere', '/_sitemap']) {
    await page.goto(server.url + path);
    await button(page, 'Go to Cases').click();
    await expect(shown(page, 'No cases yet')).toBeVisible();
  }
});
