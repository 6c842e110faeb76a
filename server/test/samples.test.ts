// Real trees and photos, from the folder that SAMPLE_DATA names.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { givenSchool } from './fixtures';
import { upload } from './harness';

const folder = process.env.SAMPLE_DATA;

describe.runIf(folder)('sample data', () => {
  test.each([
    ['medical-dental-clinic', 298],
    ['soda-hall', 253],
    ['tum-buildings', 585],
  ])('%s becomes %i nodes that take a report', async (name, nodes) => {
    const { school, admin } = await givenSchool();
    const csv = readFileSync(join(folder, 'trees', `${name}.csv`), 'utf8');
    const rows = Papa.parse(csv, { skipEmptyLines: true }).data.slice(1);
    const paths = rows.map((row) => row.filter(Boolean));
    const site = await school.addSite(name, paths);
    expect(site.locations).toHaveLength(nodes);
    const { locationPath } = await school.report(admin, {}, site);
    expect(paths.map((path) => path.join(' › '))).toContain(locationPath);
  });

  test('each JPEG arrives upright with no metadata, and a HEIC is refused', async () => {
    const { school, reporter } = await givenSchool();
    for (const name of readdirSync(join(folder, 'photos'))) {
      const { id } = await school.report(reporter);
      const { body, code } = await upload(reporter, id, readFileSync(join(folder, 'photos', name)));
      expect(code, name).toBe(name.endsWith('.HEIC') ? 'unsupported_photo' : undefined);
      if (code) continue;
      const stored = await sharp(await reporter.ok('GET', `/photos/${body.id}`)).metadata();
      expect(name.startsWith('Portrait') ? stored.height : stored.width, name).toBe(1600);
      expect(stored.exif ?? stored.xmp ?? stored.orientation, name).toBeUndefined();
    }
  });
});
