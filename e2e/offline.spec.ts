import { cp, appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { PHONE, launchOptions } from '../scripts/browser';
import { expect, test } from './support/fixtures';
import { gate } from './support/network';
import { foundSchool } from './support/school';
import { BUILD_DIR, startServer } from './support/server';
import {
  button,
  chooseLocation,
  dialog,
  field,
  fillReport,
  makePhoto,
  openCase,
  radio,
  report,
  shown,
  signIn,
  submitReport,
  tab,
  waitUntilInstalled,
} from './support/steps';

const PENDING = 'Pending upload';
const titlesOf = async (person) =>
  (await person.call('GET', '/cases')).items.map(({ title }) => title).sort();

/** Waits until the app has fetched, unasked, all that it needs offline. */
async function waitUntilPrepared(page) {
  await waitUntilInstalled(page);
  const hasTree = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('janitorial-files');
          opening.onsuccess = () => {
            const keys = opening.result.transaction('entries').objectStore('entries').getAllKeys();
            keys.onsuccess = () => resolve(keys.result.some((path) => path.endsWith('.etag')));
          };
        }),
    );
  await expect.poll(hasTree).toBe(true);
}

async function goOffline(page) {
  await waitUntilPrepared(page);
  await page.context().setOffline(true);
}

test('9. Offline report', async ({ school, phoneOf }) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await goOffline(page);
  const id = await report(page, { title: 'Gas smell', priority: 'Urgent' });
  await expect(shown(page, PENDING)).toBeVisible();
  await expect(shown(page, /Nobody has been told yet/)).toBeVisible();
  await expect(shown(page, /Sending needs the app open/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Gas smell/)).toContainText(PENDING);

  await page.context().setOffline(false);
  await expect(shown(page, PENDING)).toBeHidden();
  expect(await teacher.call('GET', '/cases')).toMatchObject({
    items: [{ id, title: 'Gas smell' }],
  });
});

test('a first-ever report with 3 photos is made offline, and outlasts a browser restart', async ({
  server,
  school,
  watch,
}, info) => {
  const teacher = await school.add('reporter', 'teacher');
  async function launch(offline) {
    const context = await chromium.launchPersistentContext(info.outputPath('profile'), {
      ...PHONE,
      ...launchOptions(),
      offline,
    });
    watch(context);
    return context.newPage();
  }
  const before = await launch(false);
  await signIn(before, server, teacher.email);
  await goOffline(before);
  const photos = await Promise.all(['red', 'green', 'blue'].map((color) => makePhoto(color)));
  const id = await report(before, { title: 'Flooded basement', place: 'boiler', photos });
  await before.context().close();

  const page = await launch(true);
  await page.goto(server.url);
  await expect(button(page, /^Flooded basement/)).toContainText(PENDING);
  expect(await titlesOf(teacher)).toEqual([]);
  await page.context().setOffline(false);
  await expect(button(page, /unsent item/)).toBeHidden();
  expect(await teacher.call('GET', '/cases')).toMatchObject({ items: [{ id }] });
  expect((await teacher.call('GET', `/cases/${id}`)).photos).toHaveLength(3);
  await page.context().close();
});

test('a cold start offline shows the list, its filters, details and thumbnails, and queues a comment', async ({
  school,
  phoneOf,
}) => {
  const teacher = await school.add('reporter', 'teacher');
  const { id } = await school.report(teacher, { title: 'Torn blind', priority: 'low' });
  await school.attach(teacher, id, (await makePhoto()).buffer);
  await school.report(teacher, { title: 'Loud fan' });
  const page = await phoneOf(teacher);
  await openCase(page, 'Torn blind');
  await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);
  await button(page, 'Back').click();
  await goOffline(page);
  await page.reload();

  await expect(shown(page, /^Offline – last updated \d\d:\d\d/)).toBeVisible();
  await button(page, 'Priority').click();
  await radio(page, 'Low').click();
  await expect(button(page, /Room 101/)).toHaveText([/Torn blind/]);
  await openCase(page, 'Torn blind');
  await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);
  await field(page, 'Comment').fill('It got worse');
  await button(page, 'Send').click();
  await expect(page.getByRole('listitem').last()).toContainText(/It got worse.*Not sent yet/);

  await page.context().setOffline(false);
  await expect
    .poll(() => teacher.call('GET', `/cases/${id}`))
    .toMatchObject({ events: [{}, { text: 'It got worse' }] });
});

test('a photo shows its progress, and "1 photo waiting" once the text is through', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  const slowUpload = gate();
  await page.route('**/photos', (route) => slowUpload.promise.then(() => route.fallback()));
  await report(page, { title: 'Mould', photos: [await makePhoto()] });
  await expect(shown(page, '1 photo waiting')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  slowUpload.resolve();
  await expect(shown(page, '1 photo waiting')).toBeHidden();
  await expect(page.getByRole('img', { name: 'Photo 1' }).visible()).toHaveCount(1);
});

test('a captive portal takes nothing out of the queue, and Discard says what it loses', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await waitUntilPrepared(page);
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 200, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await report(page, { title: 'Kept', photos: [await makePhoto()] });
  await button(page, 'Back').click();
  await report(page, { title: 'Unwanted', photos: [await makePhoto()] });
  await button(page, 'Back').click();

  await button(page, '2 unsent items').click();
  await expect(shown(page, "Can't reach the server")).toHaveCount(2);
  await button(page, 'Discard').last().click();
  await expect(dialog(page)).toContainText(
    'The report “Unwanted” will be lost. 1 photo will be lost.',
  );
  await button(dialog(page), 'Discard').click();
  await page.unrouteAll();
  await expect(shown(page, 'Everything is sent')).toBeVisible({ timeout: 40_000 });
  expect(await titlesOf(school.admin)).toEqual(['Kept']);
});

test('a report whose place was archived keeps everything, and asks for another', async ({
  school,
  phoneOf,
}) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await goOffline(page);
  const id = await report(page, { title: 'Loose tile', photos: [await makePhoto()] });
  const room = await school.locate('Building A', 'Floor 1', 'Room 101');
  await school.admin.call('PUT', `/locations/${room.id}`, { ...room, archived: true });
  await page.context().setOffline(false);

  await expect(shown(page, 'This location has been archived. Choose another.')).toBeVisible();
  await button(page, 'Choose another location').click();
  await chooseLocation(page, '102');
  await button(page, 'Send again').click();
  await expect
    .poll(() => teacher.call('GET', `/cases/${id}`).catch(String))
    .toMatchObject({
      title: 'Loose tile',
      locationPath: 'Building A › Floor 1 › Room 102',
      photos: [{}],
    });
});

test('on a shared phone the next person sees and sends none of the unsent work', async ({
  server,
  school,
  phoneOf,
}) => {
  const [teacher, nurse] = [
    await school.add('reporter', 'teacher'),
    await school.add('reporter', 'nurse'),
  ];
  const page = await phoneOf(teacher);
  await goOffline(page);
  await report(page, { title: 'Private matter' });
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await button(page, /^Sign out/).click();
  await expect(dialog(page)).toContainText(/sent/);
  await button(dialog(page), /^Sign out/).click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, server, nurse.email);
  await expect(shown(page, 'No cases yet')).toBeVisible();
  await expect(button(page, /unsent item/)).toBeHidden();
  await tab(page, 'Profile').click();
  await button(page, /^Sign out/).click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await titlesOf(school.admin)).toEqual([]);

  await signIn(page, server, teacher.email);
  await expect
    .poll(() => school.admin.call('GET', '/cases'))
    .toMatchObject({ items: [{ title: 'Private matter', reporterId: teacher.id }] });
});

test('two tabs each queue a report, and both arrive once', async ({ server, school, phoneOf }) => {
  const first = await phoneOf(school.admin);
  const second = await first.context().newPage();
  await second.goto(server.url);
  await goOffline(first);
  await fillReport(first, { title: 'From the first tab' });
  await fillReport(second, { title: 'From the second tab' });
  await submitReport(first);
  await submitReport(second);

  await first.context().setOffline(false);
  for (const page of [first, second]) await expect(shown(page, PENDING)).toBeHidden();
  expect(await titlesOf(school.admin)).toEqual(['From the first tab', 'From the second tab']);
});

test('with the storage full, Submit says so and keeps the form', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin);
  await fillReport(page, { title: 'No room left' });
  await page.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Title')).toHaveValue('No room left');

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await submitReport(page);
  await expect.poll(() => titlesOf(school.admin)).toEqual(['No room left']);
});

test("storage that can't be opened is named, and Retry finds the queued report", async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await goOffline(page);
  await report(page, { title: 'Still queued' });
  await page.addInitScript(() => {
    window.realOpen = IDBFactory.prototype.open;
    IDBFactory.prototype.open = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
  });
  await page.reload();
  await expect(shown(page, "This device's storage can't be opened")).toBeVisible();

  await page.evaluate(() => void (IDBFactory.prototype.open = window.realOpen));
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Still queued' })).toBeVisible();
  await expect(shown(page, PENDING)).toBeVisible();
});

test('the web app is installable, and takes an update without touching the outbox', async ({
  watch,
}, info) => {
  // Inside the checkout, where the server finds its packages.
  const release = join(BUILD_DIR, `.release-${info.workerIndex}`);
  await cp(join(BUILD_DIR, 'web'), join(release, 'web'), {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  await cp(join(BUILD_DIR, 'janitorial.js'), join(release, 'janitorial.js'));
  const server = await startServer({ entry: join(release, 'janitorial.js') });
  const context = await chromium.launchPersistentContext(info.outputPath('profile'), {
    ...PHONE,
    ...launchOptions(),
  });
  try {
    watch(context);
    const { admin } = await foundSchool(server);
    const page = await context.newPage();
    await signIn(page, server, admin.email);
    await waitUntilPrepared(page);
    const devTools = await context.newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await page.route('**/api/cases', (route) => route.abort());
    await report(page, { title: 'Across releases' });

    await appendFile(join(release, 'web/index.html'), '<meta name="release" content="next">');
    const worker = join(release, 'web/sw.js');
    await writeFile(
      worker,
      (await readFile(worker, 'utf8')).replace(/(index\.html",revision:")/, '$1next'),
    );
    // One start fetches the release and the next shows it. Under a debugger, a reload during the
    // workers' handover can stall Chromium.
    await page.addInitScript(() =>
      navigator.serviceWorker.addEventListener('controllerchange', () => (window.isUpdated = true)),
    );
    await page.reload();
    await page.waitForFunction(() => window.isUpdated, null, { timeout: 60_000 });
    await page.reload();
    await expect(page.locator('meta[name=release]')).toHaveCount(1);
    await expect(shown(page, PENDING)).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await expect.poll(() => titlesOf(admin)).toEqual(['Across releases']);
  } finally {
    await context.close();
    await server.stop();
    await rm(release, { recursive: true });
  }
});

test('a report whose id turns out to be taken gets a new one, and the screen follows it', async ({
  school,
  phoneOf,
}) => {
  const teacher = await school.add('reporter', 'teacher');
  const page = await phoneOf(teacher);
  await goOffline(page);
  const takenId = await report(page, { title: 'Second to the id', photos: [await makePhoto()] });
  await school.report(school.admin, { id: takenId });
  await page.context().setOffline(false);

  await expect(shown(page, 'Waiting for a janitor to take this on')).toBeVisible();
  const { items } = await teacher.call('GET', '/cases');
  expect(items).toMatchObject([{ title: 'Second to the id' }]);
  await expect(page).toHaveURL(new RegExp(`/cases/${items[0].id}$`));
});
