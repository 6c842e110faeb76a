// Takes the pictures in docs/images, from the built app and the sample school.
import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { openMember, openSite, pasteRows, row } from '../e2e/support/management';
import { startServer } from '../e2e/support/server';
import {
  button,
  chooseFromLibrary,
  dialog,
  field,
  openCase,
  radio,
  shown,
  signIn,
  tab,
} from '../e2e/support/steps';
import { PHONE, launchOptions } from './browser';
import { drawPhoto } from './samplePhotos';
import { fillSampleSchool } from './sampleSchool';

const FOLDER = 'docs/images';
const FADE_MS = 700;

async function shoot(page: Page, name: string, landmark: string | RegExp): Promise<void> {
  await shown(page, landmark).first().waitFor();
  await page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
  await page.waitForTimeout(FADE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true, colors: 128, dither: 0, effort: 10 })
    .toFile(`${FOLDER}/${name}.png`);
  console.log(`${FOLDER}/${name}.png`);
}

async function asReporter(page: Page): Promise<void> {
  await shoot(page, 'cases', 'Leaking tap');
  await openCase(page, 'Leaking tap');
  await shoot(page, 'case', 'The room is free after 14:00.');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot(page, 'case-dark', 'Timeline');
  await page.emulateMedia({ colorScheme: 'light' });
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await shoot(page, 'profile', 'Sign out');

  await tab(page, 'Cases').click();
  await button(page, 'New Case').click();
  await field(page, 'Title').fill('Tiles have come loose');
  await button(page, /Choose location$/).click();
  await field(page, 'Search locations').fill('room 20');
  await shoot(page, 'location', 'Room 204');
  await row(dialog(page), 'Room 204').first().click();
  const buffer = await drawPhoto('crackedTiles');
  await chooseFromLibrary(page, [{ name: 'tiles.jpg', mimeType: 'image/jpeg', buffer }]);
  await button(page, 'Photo 1').waitFor();
  await field(page, 'Title').scrollIntoViewIfNeeded();
  await shoot(page, 'new-case', 'Submit');
}

async function asJanitor(page: Page): Promise<void> {
  await tab(page, 'Plan').click();
  await shoot(page, 'plan', 'Tomorrow');
  await openCase(page, 'Leaking tap');
  await shoot(page, 'work', 'Start');
  await button(page, 'Plan').click();
  await shoot(page, 'plan-sheet', 'Estimated minutes');
}

async function asAdministrator(page: Page): Promise<void> {
  await tab(page, 'Plan').click();
  await row(page, 'Janitor').click();
  await shoot(page, 'day', '60 min');
  await radio(page, 'Unscheduled').click();
  await button(page, 'Assign').first().click();
  await radio(page, 'Janitor').click();
  await shoot(page, 'assign', 'Estimated minutes');
  await button(page, 'Close').click();

  await openSite(page);
  await button(page, 'Building A').click();
  await button(page, 'Floor 1').click();
  await shoot(page, 'site', 'Room 101');
  await button(page, 'Add many').click();
  await pasteRows(
    page,
    'Building, Floor, Room\nBuilding A, Floor 3, Room 301\nBuilding A, Floor 3, Room 302',
  );
  await shoot(page, 'add-many', 'Preview');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await tab(page, 'People').click();
  await shoot(page, 'people', 'Teacher');
  await openMember(page, 'janitor@example.org');
  await shoot(page, 'member', 'Deactivate');
}

await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch(launchOptions());
const server = await startServer();
try {
  const { teacher, janitor, admin } = await fillSampleSchool(server);
  for (const [{ email }, visit] of [
    [teacher, asReporter],
    [janitor, asJanitor],
    [admin, asAdministrator],
  ] as const) {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
    await signIn(page, server, email);
    await visit(page);
  }
} finally {
  await Promise.all([browser.close(), server.stop()]);
}
