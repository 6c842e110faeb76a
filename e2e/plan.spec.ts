import { dayOf, shiftDay } from '@janitorial/domain';
import { expect, test } from './support/fixtures';
import { row } from './support/management';
import {
  button,
  dialog,
  openCase,
  radio,
  shown,
  signIn,
  tab,
  waitUntilInstalled,
} from './support/steps';

// A Wednesday, so that every group can hold a case.
const WEDNESDAY = '2031-03-05';
const SUNDAY = '2031-03-09';

const groupsOf = (page) => page.getByRole('heading', { level: 2 });

async function phoneOn(day, { server, newPhone }, person) {
  const page = await newPhone();
  await page.clock.install({ time: `${day}T10:00` });
  await signIn(page, server, person.email);
  return page;
}

async function assign(school, janitor, title, plannedDate?, estimatedMinutes?) {
  const { id } = await school.report(school.admin, { title });
  const fields = { assigneeId: janitor.id, plannedDate, estimatedMinutes };
  return school.act(school.admin, id, 'assigned', fields);
}

async function acceptAndPlan(today, { server, school, newPhone, phoneOf }) {
  const teacher = await school.add('reporter', 'teacher');
  const { id } = await school.report(teacher);
  const watching = await phoneOf(teacher);
  const page = await phoneOn(today, { server, newPhone }, await school.add('janitor', 'janitor'));
  await openCase(page, 'Leaking tap');
  await button(page, 'Accept').click();
  await button(page, 'Plan').click();
  await radio(page, 'Tomorrow').click();
  await radio(page, '30 min').click();
  await button(page, 'Save').click();

  await expect(watching.getByRole('alert')).toContainText(/planned/i);
  expect(server.lines).toContain(`Push to ${teacher.id}: planned ${id}`);
  expect(await teacher.call('GET', `/cases/${id}`)).toMatchObject({
    status: 'planned',
    plannedDate: shiftDay(today, 1),
    estimatedMinutes: 30,
  });
  await button(page, 'Back').click();
  await tab(page, 'Plan').click();
  await expect(groupsOf(page)).toHaveText(['Tomorrow']);
  await expect(row(page, 'Leaking tap')).toContainText(/Planned.*30 min/);
}

test('6. Accept and plan', ({ server, school, newPhone, phoneOf }) =>
  acceptAndPlan(dayOf(new Date()), { server, school, newPhone, phoneOf }));

test('6. Accept and plan, on a Sunday', ({ server, school, newPhone, phoneOf }) =>
  acceptAndPlan(SUNDAY, { server, school, newPhone, phoneOf }));

test("a janitor's plan groups all their cases, also offline", async ({
  server,
  school,
  newPhone,
}) => {
  const janitor = await school.add('janitor', 'janitor');
  for (const days of [-1, 0, 1, 4, 5])
    await assign(school, janitor, `Day ${days}`, shiftDay(WEDNESDAY, days), 20);
  // These fill the first page, so the dated ones are on the second.
  for (let number = 0; number < 55; number++) await assign(school, janitor, `Fault ${number}`);
  await assign(school, school.admin, "Someone else's", WEDNESDAY, 20);

  const page = await phoneOn(WEDNESDAY, { server, newPhone }, janitor);
  const expectPlan = async () => {
    await expect(page.getByRole('main')).toContainText(
      /Overdue1 case · 20 minDay -1.*Today1 case · 20 minDay 0.*Tomorrow.*Day 1.*This week.*Day 4.*Later.*Day 5.*Unscheduled55 casesFault 0/,
    );
  };
  await tab(page, 'Plan').click();
  await expectPlan();

  await waitUntilInstalled(page);
  await page.context().setOffline(true);
  await expect(async () => {
    await page.reload();
    await expect(shown(page, /^Offline – last updated/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expectPlan();
});

test("an administrator's totals count every case, and follow an assignment", async ({
  server,
  school,
  newPhone,
}) => {
  const [busy, idle] = [await school.add('janitor', 'busy'), await school.add('janitor', 'idle')];
  for (let number = 0; number < 60; number++)
    await assign(school, busy, `Fault ${number}`, WEDNESDAY, 5);
  const { id } = await school.report(school.admin, { title: 'Loose handrail' });
  const page = await phoneOn(WEDNESDAY, { server, newPhone }, school.admin);
  await tab(page, 'Plan').click();
  await expect(row(page, 'busy')).toContainText('300 min · 60 cases');
  await radio(page, 'Tomorrow').click();
  await expect(shown(page, 'Nothing planned')).toHaveCount(3);

  await radio(page, 'Unscheduled').click();
  await button(page, 'Assign').click();
  await radio(dialog(page), 'idle').click();
  await expect(radio(dialog(page), 'Tomorrow')).toBeChecked();
  await radio(page, '60 min').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Every case has a date')).toBeVisible();

  await radio(page, 'All janitors').click();
  await expect(row(page, 'idle')).toContainText('60 min · 1 case');
  await row(page, 'idle').click();
  await expect(row(page, 'Loose handrail')).toBeVisible();
  await school.act(idle, id, 'planned', {
    plannedDate: shiftDay(WEDNESDAY, 1),
    estimatedMinutes: 45,
  });
  await expect(row(page, 'idle')).toContainText('45 min · 1 case');

  await button(page, 'One person').click();
  await radio(dialog(page), 'busy').click();
  await expect(shown(page, '60 cases · 300 min')).toBeVisible();
  await expect(groupsOf(page)).toHaveText(['Today']);
});
