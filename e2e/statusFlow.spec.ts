import { expect, test } from './support/fixtures';
import { muteLiveUpdates } from './support/network';
import {
  button,
  chooseFromLibrary,
  dialog,
  field,
  makePhoto,
  openCase,
  radio,
  shown,
  signIn,
  tab,
} from './support/steps';

const CONFLICT = 'This case was updated by someone else';

async function startedCase(school) {
  const [teacher, janitor] = [
    await school.add('reporter', 'teacher'),
    await school.add('janitor', 'janitor'),
  ];
  const { id } = await school.report(teacher);
  await school.act(janitor, id, 'accepted');
  await school.act(janitor, id, 'started');
  return { teacher, janitor, id, read: () => school.admin.call('GET', `/cases/${id}`) };
}

async function planFor(page, day) {
  await button(page, 'Plan').click();
  await radio(page, day).click();
  await radio(page, '30 min').click();
  await button(page, 'Save').click();
}

async function complete(page, note, photos?) {
  await button(page, 'Complete').click();
  await field(page, 'Note').fill(note);
  if (photos) await chooseFromLibrary(page, photos);
  if (photos) await button(dialog(page), 'Photo 1').waitFor();
  await button(dialog(page), 'Complete').click();
}

test('7. Complete', async ({ school, phoneOf }) => {
  const { janitor, read } = await startedCase(school);
  const page = await phoneOf(janitor);
  await openCase(page, 'Leaking tap');
  await complete(page, '');
  await expect(dialog(page).getByRole('alert')).toHaveText('Use at least 3 characters.');
  expect(await read()).toMatchObject({ status: 'in_progress' });

  await field(page, 'Note').fill('Fixed tap');
  await button(dialog(page), 'Complete').click();
  await expect(shown(page, 'Done')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText(
    /janitor completed the case.*Fixed tap/,
  );
  await expect.poll(read).toMatchObject({ status: 'done', completionNote: 'Fixed tap' });
});

for (const isLive of [true, false]) {
  test(`8. Concurrent accept${isLive ? '' : ', without live updates'}`, async ({
    server,
    school,
    phoneOf,
    newPhone,
  }) => {
    const { id } = await school.report(school.admin);
    const [first, second] = [
      await school.add('janitor', 'first'),
      await school.add('janitor', 'second'),
    ];
    const [winner, loser] = [await phoneOf(first), await newPhone()];
    if (!isLive) await muteLiveUpdates(loser);
    await signIn(loser, server, second.email);
    for (const page of [winner, loser]) await openCase(page, 'Leaking tap');
    await expect(button(loser, 'Accept')).toBeVisible();

    await button(winner, 'Accept').click();
    await expect(shown(winner, 'You have taken this on')).toBeVisible();
    if (isLive) await expect(button(loser, 'Updated – tap to reload')).toBeVisible();
    await button(loser, 'Accept').click();

    await expect(shown(loser, CONFLICT)).toBeVisible();
    await expect(shown(loser, 'first has taken this on')).toBeVisible();
    await expect(button(loser, 'Accept')).toBeHidden();
    expect(await first.call('GET', `/cases/${id}`)).toMatchObject({
      assigneeId: first.id,
      version: 2,
    });
  });
}

test("a reporter's screen follows the case from open to done, and can reopen it", async ({
  school,
  phoneOf,
}) => {
  const [teacher, janitor] = [
    await school.add('reporter', 'teacher'),
    await school.add('janitor', 'janitor'),
  ];
  await school.report(teacher);
  const [watching, working] = [await phoneOf(teacher), await phoneOf(janitor)];
  for (const page of [watching, working]) await openCase(page, 'Leaking tap');
  await expect(button(watching, 'Cancel case')).toBeVisible();

  await button(working, 'Accept').dblclick();
  await expect(shown(watching, 'janitor has taken this on')).toBeVisible();
  await expect(button(watching, 'Cancel case')).toBeHidden();
  await planFor(working, 'Tomorrow');
  await expect(shown(watching, 'janitor plans to fix this tomorrow')).toBeVisible();
  await button(working, 'Put on hold').click();
  await field(working, 'Reason').fill('Waiting for a washer');
  await button(dialog(working), 'Put on hold').click();
  await expect(shown(watching, 'This is on hold')).toBeVisible();

  await field(watching, 'Comment').fill('Thank you');
  await button(watching, 'Send').click();
  await expect(working.getByRole('listitem').last()).toContainText('Thank you');
  await expect(field(watching, 'Comment')).toHaveValue('');
  await button(working, 'Start').click();
  await complete(working, 'New washer', [await makePhoto()]);
  await expect(
    watching.getByRole('heading', { name: 'Photos of the finished work' }),
  ).toBeVisible();

  await expect(shown(watching, /[67] days left to reopen/)).toBeVisible();
  await button(watching, 'Reopen').click();
  await field(watching, 'What is still wrong?').fill('Still drips');
  await button(dialog(watching), 'Reopen').click();
  await expect(shown(working, 'Reopened, and waiting for you')).toBeVisible();
  await button(working, 'Updated – tap to reload').click();
  await expect(button(working, 'Accept')).toBeVisible();
});

test('Assign lists only eligible people, and Cancel asks first', async ({ school, phoneOf }) => {
  const otherSite = await school.admin.call('PUT', `/sites/${crypto.randomUUID()}`, {
    name: 'Annex',
  });
  await school.add('janitor', 'elsewhere', [otherSite.id]);
  await school.add('reporter', 'teacher');
  const janitor = await school.add('janitor', 'janitor');
  const { id } = await school.report(school.admin);
  const read = () => school.admin.call('GET', `/cases/${id}`);
  const page = await phoneOf(school.admin);
  await openCase(page, 'Leaking tap');

  await button(page, 'Assign').click();
  await expect(dialog(page).getByRole('radio', { name: /^[a-z]+$/ })).toHaveText([
    'admin',
    'janitor',
  ]);
  await radio(page, 'janitor').click();
  await page.getByLabel('Other day').fill('2031-03-30');
  await button(page, 'Save').click();
  await expect
    .poll(read)
    .toMatchObject({ status: 'planned', assigneeId: janitor.id, plannedDate: '2031-03-30' });

  await button(page, 'Cancel case').click();
  await button(page, 'Keep case').click();
  expect(await read()).toMatchObject({ status: 'planned' });
  await button(page, 'Cancel case').click();
  await button(dialog(page), 'Cancel case').click();
  await expect.poll(read).toMatchObject({ status: 'cancelled' });
});

test('a day planned at 23:30 in UTC−8 is the same day in UTC+13', async ({
  server,
  school,
  newPhone,
  phoneOf,
}) => {
  const janitor = await school.add('janitor', 'janitor');
  const { id } = await school.report(school.admin);
  await school.act(janitor, id, 'accepted');
  const west = await newPhone({ timezoneId: 'America/Los_Angeles' });
  // The night before the clocks change there.
  await west.clock.install({ time: new Date('2031-03-08T23:30:00-08:00') });
  await signIn(west, server, janitor.email);
  await openCase(west, 'Leaking tap');
  await planFor(west, 'Tomorrow');
  await expect
    .poll(() => janitor.call('GET', `/cases/${id}`))
    .toMatchObject({ plannedDate: '2031-03-09' });

  const east = await phoneOf(school.admin, { timezoneId: 'Pacific/Tongatapu' });
  await openCase(east, 'Leaking tap');
  await expect(shown(east, 'janitor plans to fix this on Mar 9, 2031')).toBeVisible();
});

test('a note and photo survive a killed app and a conflict, and can be sent again', async ({
  school,
  phoneOf,
}) => {
  const { janitor, id, read } = await startedCase(school);
  const page = await phoneOf(janitor);
  await openCase(page, 'Leaking tap');
  await button(page, 'Complete').click();
  await field(page, 'Note').fill('Replaced the cartridge');
  await chooseFromLibrary(page, [await makePhoto()]);
  await expect(dialog(page).getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await page.reload();

  await button(page, 'Complete').click();
  await expect(field(page, 'Note')).toHaveValue('Replaced the cartridge');
  await school.act(school.admin, id, 'planned', {
    plannedDate: '2031-01-01',
    estimatedMinutes: 15,
  });
  await button(dialog(page), 'Complete').click();
  await expect(shown(page, CONFLICT)).toBeVisible();
  await expect(shown(page, 'Jan 1, 2031 · 15 min').first()).toBeVisible();
  await button(page, 'Send again').click();
  await expect
    .poll(read)
    .toMatchObject({ status: 'done', completionNote: 'Replaced the cartridge', photos: [{}] });
});

for (const isOvertaken of [false, true]) {
  test(`a whole job done offline ${isOvertaken ? 'applies nothing if someone else accepted, and its author is told' : 'arrives in order'}`, async ({
    school,
    phoneOf,
  }) => {
    const [janitor, colleague] = [
      await school.add('janitor', 'janitor'),
      await school.add('janitor', 'colleague'),
    ];
    const { id } = await school.report(school.admin);
    const types = async () =>
      (await school.admin.call('GET', `/cases/${id}`)).events.map(({ type }) => type);
    const page = await phoneOf(janitor);
    await expect(shown(page, 'Leaking tap')).toBeVisible();
    await page.context().setOffline(true);

    await openCase(page, 'Leaking tap');
    await button(page, 'Accept').click();
    await expect(shown(page, 'Accepting…')).toBeVisible();
    await planFor(page, 'Today');
    await button(page, 'Start').click();
    await complete(page, 'Tightened it', [await makePhoto()]);
    await button(page, 'Back').click();
    await tab(page, 'Profile').click();
    if (isOvertaken) await school.act(colleague, id, 'accepted');
    await page.context().setOffline(false);

    if (!isOvertaken) {
      await expect.poll(types).toEqual(['created', 'accepted', 'planned', 'started', 'completed']);
      await expect.poll(() => janitor.call('GET', `/cases/${id}`)).toMatchObject({ photos: [{}] });
      return;
    }
    await page.getByRole('alert').getByText(CONFLICT).click();
    await expect(shown(page, 'Tightened it')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);
    expect(await types()).toEqual(['created', 'accepted']);
  });
}
