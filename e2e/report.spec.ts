import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { gate } from './support/network';
import { foundSchool } from './support/school';
import {
  button,
  chooseLocation,
  dialog,
  field,
  fillReport,
  makePhoto,
  radio,
  report,
  shown,
  submitReport,
} from './support/steps';

test('4. Report a case', async ({ school, phoneOf }) => {
  const teacher = await school.add('reporter', 'teacher');
  const staffPhones = [
    await phoneOf(school.admin),
    await phoneOf(await school.add('janitor', 'janitor')),
  ];
  const page = await phoneOf(teacher);

  const id = await report(page, {
    title: 'Burst pipe',
    place: 'Room 101',
    priority: 'Urgent',
    photos: [await makePhoto()],
  });
  for (const phone of staffPhones)
    await expect(phone.getByRole('alert').filter({ hasText: 'Burst pipe' })).toBeVisible();
  await staffPhones[1].getByRole('alert').getByText('Burst pipe').click();
  await expect(staffPhones[1].getByRole('heading', { name: 'Burst pipe' })).toBeVisible();

  await expect(shown(page, 'Open')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);
  await expect
    .poll(() => teacher.call('GET', `/cases/${id}`))
    .toMatchObject({
      status: 'open',
      priority: 'urgent',
      locationPath: 'Building A › Floor 1 › Room 101',
      photos: [{ width: 1600, height: 1200 }],
    });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('5. Title validation', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin, { viewport: { width: 390, height: 500 } });
  await fillReport(page, { title: 'ab', priority: 'Low' });
  await button(page, 'Choose from library').scrollIntoViewIfNeeded();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Use at least 3 characters.')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'New Case' })).toBeVisible();
  expect(await school.admin.call('GET', '/cases')).toMatchObject({ items: [] });
});

test('a missing location is named under its field, and no room is preselected', async ({
  school,
  phoneOf,
}) => {
  await school.report(school.admin);
  const page = await phoneOf(school.admin);
  await button(page, 'New Case').click();
  await expect(field(page, 'Title')).toBeFocused();
  await expect(radio(page, 'Room 101')).not.toBeChecked();
  await field(page, 'Title').fill('Cold radiator');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Choose where it is.')).toBeInViewport();
});

test('a returning reporter files a case with a location and a camera photo in 4 taps', async ({
  school,
  phoneOf,
}) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await report(page, { title: 'An earlier fault', place: 'Boiler' });
  await button(page, 'Back').click();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await button(page, 'Report with a photo').tap();
  await button(page, 'Shutter').tap();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Dripping valve');
  await expect(radio(page, 'Boiler room')).toBeInViewport();
  await radio(page, 'Boiler room').tap();
  await button(page, 'Submit').tap();

  await expect(page.getByRole('heading', { name: 'Dripping valve' })).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await expect
    .poll(() => teacher.call('GET', new URL(page.url()).pathname).catch(String))
    .toMatchObject({
      title: 'Dripping valve',
      locationPath: 'Building B › Basement › Boiler room',
      photos: [{}],
    });
});

test('a triple tap on Submit against a slow server makes one case', async ({ school, phoneOf }) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  const slowServer = gate();
  await page.route('**/api/cases', (route) => slowServer.promise.then(() => route.continue()));
  await fillReport(page, { title: 'Jammed door' });
  await button(page, 'Submit').click({ clickCount: 3 });

  await expect(shown(page, 'Pending upload')).toBeVisible();
  slowServer.resolve();
  await expect(shown(page, 'Pending upload')).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page, 'Jammed door')).toHaveCount(1);
  expect(await teacher.call('GET', '/cases')).toMatchObject({
    items: [{ title: 'Jammed door', status: 'open' }],
  });
});

test('the tree is browsed in natural order under a breadcrumb, and any level can be chosen', async ({
  server,
  phoneOf,
}) => {
  const rooms = ['Room 10', 'Room 2', 'room 1'].map((room) => ['Annex', 'Floor 1', room]);
  const page = await phoneOf((await foundSchool(server, { rooms: [...rooms, ['Yard']] })).admin);
  await button(page, 'New Case').click();
  await button(page, 'Choose location').click();
  await button(dialog(page), /^Annex/).click();
  await button(dialog(page), /^Floor 1/).click();
  await expect(dialog(page).getByRole('button')).toHaveText([
    '',
    'Main campus',
    'Annex',
    'Floor 1',
    'Choose Floor 1',
    'room 1',
    'Room 2',
    'Room 10',
  ]);

  await button(dialog(page), 'Annex').click();
  await button(dialog(page), 'Choose Annex').click();
  await field(page, 'Title').fill('No heating');
  await submitReport(page);
  await expect(shown(page, 'Annex')).toBeVisible();
});

test('two rooms named 101 can be told apart, in search and among the recents', async ({
  server,
  phoneOf,
}) => {
  const school = await foundSchool(server, {
    rooms: [
      ['Östra huset', 'Floor 1', '101'],
      ['West wing', 'Floor 1', '101'],
    ],
  });
  const page = await phoneOf(school.admin);
  await button(page, 'New Case').click();
  await button(page, 'Choose location').click();
  await field(page, 'Search locations').fill('101');
  await expect(button(dialog(page), /101/)).toHaveText([
    /Östra huset › Floor 1 › 101/,
    /West wing › Floor 1 › 101/,
  ]);
  await field(page, 'Search locations').fill('101 OSTRA');
  await button(dialog(page), /101/).click();
  await field(page, 'Title').fill('Flickering lamp');
  await submitReport(page);

  await button(page, 'Back').click();
  await button(page, 'New Case').click();
  await expect(radio(page, 'Östra huset › Floor 1 › 101')).toBeVisible();
  await button(page, 'Choose location').click();
  await field(page, 'Search locations').fill('999');
  await expect(shown(page, 'No location matches')).toBeVisible();
});

test('the site is remembered, and changing it clears the location', async ({ school, phoneOf }) => {
  const annexId = randomUUID();
  await school.admin.call('PUT', `/sites/${annexId}`, { name: 'Annex' });
  await school.admin.call('POST', `/sites/${annexId}/locations/import`, { paths: [['Gym']] });
  const page = await phoneOf(await school.add('reporter', 'teacher'));

  await button(page, 'New Case').click();
  await field(page, 'Title').fill('Loose hoop');
  await button(page, 'Choose site').click();
  await radio(page, 'Main campus').click();
  await chooseLocation(page, 'boiler');
  await button(page, /Choose site$/).click();
  await radio(page, 'Annex').click();
  await expect(button(page, 'Choose location')).toBeVisible();
  await chooseLocation(page, 'gym');
  await submitReport(page);

  await page.goto(new URL('/report', page.url()).href);
  await expect(button(page, /Choose site$/)).toContainText('Annex');
  await expect(radio(page, 'Gym')).toBeVisible();
});

test('an empty tree says so, and leads an administrator to Site Detail', async ({
  server,
  phoneOf,
}) => {
  const school = await foundSchool(server, { rooms: [] });
  const page = await phoneOf(school.admin);
  await button(page, 'New Case').click();
  await expect(shown(page, /This site has no locations yet/)).toBeVisible();
  await button(page, 'Add locations').click();
  await expect(page).toHaveURL(new RegExp(`/sites/${school.site.id}$`));
});

test('a room added while the app is open can be chosen at once', async ({ school, phoneOf }) => {
  const page = await phoneOf(await school.add('reporter', 'teacher'));
  await report(page, { title: 'An earlier fault' });
  await button(page, 'Back').click();
  await school.admin.call('POST', `/sites/${school.site.id}/locations/import`, {
    paths: [['Greenhouse']],
  });
  await report(page, { title: 'Broken pane', place: 'greenhouse' });
  await expect(shown(page, 'Greenhouse')).toBeVisible();
});

test('the draft comes back with its photo after a kill, and leaving asks what to do with it', async ({
  server,
  school,
  phoneOf,
}) => {
  const first = await phoneOf(school.admin);
  await fillReport(first, {
    title: 'Cracked sink',
    priority: 'Urgent',
    photos: [await makePhoto()],
  });
  const page = await first.context().newPage();
  await first.close();

  await page.goto(server.url);
  await button(page, 'New Case').click();
  await expect(field(page, 'Title')).toHaveValue('Cracked sink');
  await expect(radio(page, 'Urgent')).toBeChecked();
  await expect(shown(page, 'Building A › Floor 1 › Room 101')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);

  await button(page, 'Back').click();
  await button(page, 'Keep draft').click();
  await button(page, 'New Case').click();
  await expect(field(page, 'Title')).toHaveValue('Cracked sink');
  await button(page, 'Back').click();
  await button(page, 'Discard draft').click();
  await button(page, 'New Case').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(button(page, 'Photo 1')).toBeHidden();
});

test("users' text stays text", async ({ school, phoneOf }) => {
  const title = '<b>Tap</b> {{name}} $t(tabs.cases) & "x"';
  const page = await phoneOf(school.admin);
  await report(page, { title });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});
