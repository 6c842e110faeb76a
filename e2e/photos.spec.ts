import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  button,
  chooseFromLibrary,
  dialog,
  field,
  fillReport,
  makePhoto,
  report,
  shown,
  submitReport,
} from './support/steps';

const { SAMPLE_DATA } = process.env;

async function storedPhotos(server, person, caseId, count) {
  const read = () =>
    person.call('GET', `/cases/${caseId}`).then(
      ({ photos }) => photos,
      () => [],
    );
  await expect.poll(read).toHaveLength(count);
  const headers = { authorization: `Bearer ${person.token}` };
  return Promise.all(
    (await read()).map(async ({ id }) =>
      Buffer.from(await (await fetch(`${server.url}/api/photos/${id}`, { headers })).arrayBuffer()),
    ),
  );
}

/** The mean difference per channel between two pictures at a small size, from 0 to 255. */
async function difference(a, b) {
  const [left, right] = await Promise.all(
    [a, b].map((jpeg) =>
      sharp(jpeg).autoOrient().resize(16, 16, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return left.reduce((sum, value, index) => sum + Math.abs(value - right[index]), 0) / left.length;
}

async function expectUprightAndBare(stored, original) {
  const [after, before] = await Promise.all([sharp(stored).metadata(), sharp(original).metadata()]);
  expect(after).toMatchObject({ format: 'jpeg' });
  expect(after.exif).toBeUndefined();
  expect(Math.max(after.width, after.height)).toBe(
    Math.min(1600, Math.max(before.width, before.height)),
  );
  expect(after.width / after.height).toBeCloseTo(
    before.autoOrient.width / before.autoOrient.height,
    1,
  );
  expect(await difference(stored, original)).toBeLessThan(8);
}

test('photos arrive upright, fitted, never enlarged, and with no metadata', async ({
  server,
  school,
  phoneOf,
}) => {
  const corner = {
    input: { create: { width: 1000, height: 600, channels: 3, background: 'white' } },
    gravity: 'northwest',
  };
  const turned = await sharp((await makePhoto('navy')).buffer)
    .composite([corner])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } })
    .jpeg()
    .toBuffer();
  const small = await makePhoto('olive', 300, 200);
  const clear = await sharp({
    create: { width: 64, height: 64, channels: 4, background: '#00000000' },
  })
    .png()
    .toBuffer();

  const page = await phoneOf(school.admin);
  const photos = [
    { ...small, buffer: turned },
    small,
    { name: 'clear.png', mimeType: 'image/png', buffer: clear },
  ];
  const stored = await storedPhotos(
    server,
    school.admin,
    await report(page, { title: 'Three photos', photos }),
    3,
  );
  await expectUprightAndBare(stored[0], turned);
  await expectUprightAndBare(stored[1], small.buffer);
  expect((await sharp(stored[2]).stats()).channels[0].mean).toBeGreaterThan(250);
});

test('real photos arrive upright with no GPS, and a HEIC is named as the cause', async ({
  server,
  school,
  phoneOf,
}) => {
  test.skip(!SAMPLE_DATA, 'SAMPLE_DATA names no folder of real photos');
  const paths = (await readdir(join(SAMPLE_DATA, 'photos'))).map((name) =>
    join(SAMPLE_DATA, 'photos', name),
  );
  const jpegs = paths.filter((path) => /\.jpg$/i.test(path));
  expect(jpegs.length).toBeGreaterThan(0);
  const page = await phoneOf(school.admin);
  for (let start = 0; start < jpegs.length; start += 3) {
    const photos = jpegs.slice(start, start + 3);
    const stored = await storedPhotos(
      server,
      school.admin,
      await report(page, { title: 'Real photos', photos }),
      photos.length,
    );
    for (const [index, path] of photos.entries())
      await expectUprightAndBare(stored[index], await readFile(path));
    await button(page, 'Back').click();
  }
  await button(page, 'New Case').click();
  await chooseFromLibrary(
    page,
    paths.filter((path) => /\.heic$/i.test(path)),
  );
  await expect(page.getByRole('alert')).toContainText("HEIC photos can't be read here");
});

test('an unreadable file and a fourth photo say so, and leave the rest of the form alone', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await fillReport(page, { title: 'Stained wall' });
  await chooseFromLibrary(page, [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    await makePhoto(),
  ]);
  await expect(page.getByRole('alert')).toContainText("That file can't be read as a photo");
  await expect(button(page, 'Remove photo')).toHaveCount(1);

  await chooseFromLibrary(
    page,
    await Promise.all(['red', 'green', 'blue'].map((color) => makePhoto(color))),
  );
  await expect(page.getByRole('alert')).toContainText('There is room for 3 photos.');
  await expect(button(page, 'Remove photo')).toHaveCount(3);
  await expect(button(page, 'Take photo')).toBeHidden();
  await button(page, 'Remove photo').first().click();
  await expect(button(page, 'Remove photo')).toHaveCount(2);
  await expect(field(page, 'Title')).toHaveValue('Stained wall');
});

test('a retake replaces the photo, and the viewer zooms and steps', async ({
  server,
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  const photos = [await makePhoto('red'), await makePhoto('blue')];
  await fillReport(page, { title: 'Blurred', photos });
  await button(page, 'Photo 1').click();
  await button(page, 'Retake').click();
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeChecked();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 1600);
  await button(page, 'Shutter').click();
  await expect(button(page, '2 photos attached')).toBeVisible();
  const stored = await storedPhotos(server, school.admin, await submitReport(page), 2);
  expect(await difference(stored[0], photos[0].buffer)).toBeGreaterThan(40);
  expect(await difference(stored[1], photos[1].buffer)).toBeLessThan(8);

  await button(page, 'Photo 1').click();
  await button(page, 'Next photo').click();
  const full = dialog(page).getByRole('img', { name: 'Photo 2', includeHidden: true });
  await expect(full).toHaveJSProperty('naturalWidth', 1600);
  await button(page, 'Zoom').click();
  expect((await full.boundingBox()).width).toBeGreaterThan(900);
});

test('a denied camera offers the library', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin, { permissions: [] });
  await button(page, 'Report with a photo').click();
  await expect(shown(page, "The camera can't be used")).toBeVisible();
  await chooseFromLibrary(page, [await makePhoto()], dialog(page));
  await expect(button(page, 'Photo 1')).toBeVisible();
});
