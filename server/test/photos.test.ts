import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { givenSchool } from './fixtures';
import { act, upload } from './harness';
import { noisyJpeg, plainJpeg } from './images';

const jpeg = await plainJpeg();

test('a photo is turned upright, fitted, stripped of metadata, and shown to readers only', async () => {
  const { school, reporter, janitor } = await givenSchool();
  const subject = await school.report(reporter);
  const sideways = await sharp(await plainJpeg(3200, 2400))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } })
    .toBuffer();
  const { body: photo } = await upload(reporter, subject.id, sideways);
  expect(photo).toMatchObject({ width: 1200, height: 1600 });

  for (const [query, height] of [
    ['', 1600],
    ['?size=thumb', 400],
  ]) {
    const { body, headers } = await janitor.send('GET', `/photos/${photo.id}${query}`);
    const metadata = await sharp(body).metadata();
    expect([metadata.format, metadata.height, metadata.exif]).toEqual(['jpeg', height, undefined]);
    expect(headers.get('cache-control')).toMatch(/^private/);
    expect(headers.get('vary')).toMatch(/Authorization/);
  }
  const unstored = await janitor.send('GET', `/photos/${photo.id}`, undefined, {
    'cache-control': 'no-store',
  });
  expect([unstored.status, unstored.headers.get('cache-control')]).toEqual([200, 'no-store']);
  expect((await (await school.join('reporter')).send('GET', `/photos/${photo.id}`)).status).toBe(
    404,
  );
  const after = await reporter.ok('GET', `/cases/${subject.id}`);
  expect(after).toMatchObject({ version: 1, photos: [photo] });
  expect(after.updatedAt > subject.updatedAt).toBe(true);
});

test("a report and a completion take three each, from their owner, and a repeat isn't a fourth", async () => {
  const { school, reporter, janitor } = await givenSchool();
  const started = await act(
    janitor,
    await act(janitor, await school.report(reporter), 'accepted'),
    'started',
  );
  const eventId = randomUUID();
  const { id, events } = await act(janitor, started, 'completed', { id: eventId, text: 'Fixed' });

  for (const [owner, other, fields] of [
    [reporter, janitor, {}],
    [janitor, reporter, { eventId }],
  ]) {
    expect((await upload(other, id, jpeg, fields)).code).toBe('forbidden');
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => upload(owner, id, jpeg, fields)));
    expect(replies.filter(({ code }) => code === 'photo_limit')).toHaveLength(2);
    const { body } = replies.find(({ status }) => status === 201);
    expect(body).toMatchObject({ width: 64, height: 48 });
    const again = { ...fields, id: body.id };
    expect(await upload(owner, id, jpeg, again)).toMatchObject({ status: 200, body });
    expect((await upload(other, id, jpeg, again)).code).toBe('id_taken');
  }
  expect((await upload(janitor, id, jpeg, { eventId: events[1].id })).field).toBe('eventId');
  expect((await upload(janitor, id, jpeg, { eventId: randomUUID() })).status).toBe(404);
});

test('what is not a whole JPEG is refused', async () => {
  const { school, reporter } = await givenSchool();
  const { id } = await school.report(reporter);
  const cutShort = (await noisyJpeg(400, 300)).subarray(0, 5000);
  for (const bytes of [await sharp(jpeg).png().toBuffer(), cutShort, Buffer.alloc(0)]) {
    expect((await upload(reporter, id, bytes)).code).toBe('unsupported_photo');
  }
  expect((await reporter.send('POST', `/cases/${id}/photos`, {})).status).toBe(400);
});
