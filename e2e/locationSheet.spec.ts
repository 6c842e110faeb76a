import { expect, test } from './support/fixtures';
import { foundSchool } from './support/school';
import { button, dialog, field, shown } from './support/steps';

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const matchesOf = (rooms) => rooms.map((number) => `Room ${number}Annex › Room ${number}`);

test('the search shows just its matches as it is typed, and clearing it returns to the branch', async ({
  server,
  phoneOf,
}) => {
  const rooms = numbers(101, 160).map((number) => ['Annex', `Room ${number}`]);
  const page = await phoneOf((await foundSchool(server, { rooms })).admin);
  await button(page, 'New Case').click();
  await button(page, 'Choose location').click();
  await button(dialog(page), /^Annex/).click();
  const search = field(page, 'Search locations');
  // Every button but Close, so that a blank or a stale row would count.
  const rows = dialog(page).getByRole('button', { name: /^(?!Close$)/ });
  const cutOff = shown(page, 'These are the best matches. Type more to narrow them.');

  await search.fill('room');
  await expect(rows).toHaveText(matchesOf(numbers(101, 150)));
  await cutOff.scrollIntoViewIfNeeded();
  await search.fill('room 12');
  await expect(rows).toHaveText(matchesOf([...numbers(120, 129), 112]));
  await expect(rows.first()).toBeInViewport();
  await expect(cutOff).toBeHidden();
  await search.fill('room 125');
  await expect(rows).toHaveText(matchesOf([125]));
  await search.fill('room 1255');
  await expect(shown(page, 'No location matches')).toBeVisible();
  await expect(rows).toHaveCount(0);

  await search.clear();
  await expect(button(dialog(page), /›/)).toHaveCount(0);
  await button(dialog(page), 'Room 102').click();
  await expect(button(page, /^Annex › Room 102/)).toBeVisible();
});

test('a keyboard reaches only the list that is shown', async ({ server, phoneOf }) => {
  const rooms = numbers(101, 102).map((number) => ['Annex', `Room ${number}`]);
  const page = await phoneOf((await foundSchool(server, { rooms })).admin);
  await button(page, 'New Case').click();
  await button(page, 'Choose location').press('Enter');
  const search = field(page, 'Search locations');
  async function rowsReached() {
    const reached = new Set();
    await search.focus();
    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press('Tab');
      for (const text of await page.locator('button:focus').allTextContents()) reached.add(text);
    }
    return [...reached].filter(Boolean);
  }

  expect(await rowsReached()).toEqual(['Main campus', 'Annex2 locations']);
  await search.fill('room');
  expect(await rowsReached()).toEqual(matchesOf([101, 102]));
  await button(dialog(page), /^Room 102/).press('Space');
  await expect(button(page, /^Annex › Room 102/)).toBeVisible();
});
