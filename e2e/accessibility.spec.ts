import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PHONE } from '../scripts/browser';
import { expect, test } from './support/fixtures';
import { findCutText, setTextSize } from './support/layout';
import { button } from './support/steps';
import { TOURS, waitForLandmark } from './support/tours';

const SMALL_PHONE = { width: 320, height: 568 };

async function seriousFaults(page: Page, only?: string) {
  // Legacy mode spares a second page for each run. The app has no frames, which is all that it loses.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (only ? axe.withRules(only) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '')}`),
    );
}

async function faultsOf(page: Page) {
  const faults: Record<string, string[]> = { light: await seriousFaults(page) };
  // Only colours differ in the dark.
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(SMALL_PHONE);
  faults['320 px'] = await findCutText(page);
  await page.setViewportSize(PHONE.viewport);
  faults.dark = await seriousFaults(page, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await setTextSize(page, 200);
  faults['text at 200%'] = await findCutText(page);
  await setTextSize(page, 100);
  return Object.entries(faults).flatMap(([when, found]) =>
    found.map((fault) => `${when}, ${fault}`),
  );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: no serious axe fault, and nothing cut off`, async ({
    server,
    school,
    newPhone,
  }) => {
    test.slow();
    const page = await newPhone();
    async function stop(screen, landmark) {
      await waitForLandmark(page, landmark);
      expect.soft(await faultsOf(page), screen).toEqual([]);
    }
    await tour({ page, server, school, stop });
  });
}

test('the checks find faults that are put there', async ({ server, newPhone }) => {
  const page = await newPhone();
  await page.goto(server.url);
  await button(page, 'Send code').waitFor();
  await page.getByRole('heading', { name: 'Janitorial' }).evaluate((heading) => {
    heading.insertAdjacentHTML(
      'afterend',
      '<button></button><p id="wide">Wide</p><p id="boxed">Boxed</p>',
    );
    Object.assign(heading.style, { color: '#374151' });
    Object.assign(document.getElementById('wide')!.style, { width: '360px' });
    Object.assign(document.getElementById('boxed')!.style, { height: '26px', overflow: 'hidden' });
  });
  const faults = (await faultsOf(page)).join('\n');
  expect(faults).toMatch(/light, button-name/);
  expect(faults).toMatch(/dark, color-contrast.*Janitorial/);
  expect(faults).toMatch(/320 px.*Wide/);
  expect(faults).toMatch(/text at 200%.*Boxed/);
  expect(faults).not.toMatch(/light, color-contrast.*Janitorial|320 px.*Boxed/);
});
