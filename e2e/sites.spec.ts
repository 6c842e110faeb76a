import { readFileSync } from 'node:fs';
import { buildTree, joinPath, pathOf } from '@janitorial/domain';
import Papa from 'papaparse';
import { expect, test } from './support/fixtures';
import {
  enterName,
  locationsOf,
  loseNextReply,
  openSite,
  pasteRows,
  row,
} from './support/management';
import { foundSchool } from './support/school';
import { button, dialog, field, radio, report, shown, submitReport, tab } from './support/steps';

const pathsOf = async (school) => buildTree(await locationsOf(school)).nodes.map(pathOf);

test('2. Location tree', async ({ server, phoneOf }) => {
  const school = await foundSchool(server, { rooms: [] });
  const page = await phoneOf(school.admin);
  await openSite(page);
  await enterName(page, 'Add location', 'Building A');
  await enterName(page, 'Add inside Building A', 'Floor 1');
  await enterName(page, 'Add inside Floor 1', 'Room 101');

  const indentOf = async (name) => (await shown(page, name).boundingBox())!.x;
  expect(await indentOf('Room 101')).toBeGreaterThan(await indentOf('Floor 1'));
  expect(await indentOf('Floor 1')).toBeGreaterThan(await indentOf('Building A'));

  await enterName(page, 'Add inside Room 101', 'Cupboard');
  await button(page, 'Add inside Cupboard').click();
  await expect(page.getByRole('alert')).toHaveText('Locations can be at most 4 levels deep.');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await locationsOf(school)).map(({ level }) => level).sort()).toEqual([1, 2, 3, 4]);
  await button(page, 'Back').click();
  await expect(row(page, 'Main campus')).toContainText('4 locations');
});

test('a location is renamed, archived and restored', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin);
  await openSite(page);
  await enterName(page, 'Edit Room 102', 'room 101');
  await expect(dialog(page).getByRole('alert')).toHaveText('That name is already used here.');
  await expect(field(page, 'Name')).toHaveValue('room 101');
  await field(page, 'Name').fill('Library');
  await button(page, 'Save').click();
  await expect(button(page, 'Library')).toBeVisible();

  await button(page, 'Edit Floor 1').click();
  await button(page, 'Archive').click();
  await expect(row(page, 'Floor 1')).toContainText('Archived');
  await expect(button(page, 'Add inside Library')).toBeHidden();
  await expect(shown(page, '8 locations')).toBeVisible();

  await button(page, 'Edit Floor 1').click();
  await button(page, 'Restore').click();
  await expect(shown(page, '11 locations')).toBeVisible();
});

test('a site is added once despite a lost reply, renamed, archived and restored', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await tab(page, 'Sites').click();
  await loseNextReply(page, '**/api/sites/*');
  await enterName(page, 'Add site', 'Annex');
  await expect(dialog(page).getByRole('alert')).toHaveText("Can't reach the server");
  await button(page, 'Add').click();
  await expect(row(page, 'Annex')).toHaveCount(1);

  await row(page, 'Annex').click();
  await enterName(page, 'Edit Annex', 'Sports hall');
  await button(page, 'Edit Sports hall').click();
  await button(page, 'Archive').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Add location')).toBeHidden();
  await button(page, 'Back').click();
  await expect(row(page, 'Sports hall')).toContainText('Archived');

  await row(page, 'Sports hall').click();
  await button(page, 'Edit Sports hall').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Add location')).toBeVisible();
  expect((await school.admin.call<any>('GET', '/sites')).items).toHaveLength(2);
});

test('a conflict reloads the location and keeps what was typed', async ({ school, phoneOf }) => {
  const page = await phoneOf(school.admin);
  await openSite(page);
  await button(page, 'Edit Room 101').click();
  await field(page, 'Name').fill('Music room');
  const room = await school.locate('Building A', 'Floor 1', 'Room 101');
  await school.admin.call('PUT', `/locations/${room.id}`, { ...room, name: 'Art room' });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(/Edit Art room.*Someone else has just changed this/);

  await button(page, 'Save').click();
  await expect(button(page, 'Music room')).toBeVisible();
});

test('Add many names bad rows by number, and adds nothing until they are fixed', async ({
  school,
  phoneOf,
}) => {
  const page = await phoneOf(school.admin);
  await openSite(page);
  await button(page, 'Add many').click();
  await pasteRows(page, 'Gym;Hall\n\nGym;;Showers\na;b;c;d;e');
  await expect(shown(page, 'Row 3 has an empty cell before a name.')).toBeVisible();
  await expect(shown(page, 'Row 4 has more than 4 levels.')).toBeVisible();
  await expect(button(page, 'Add')).toBeDisabled();

  const rows = 'Our rooms\nbuilding a;Floor 1;Room 103\nGym;Hall, east/west\n Gym ;Hall, east/west';
  await pasteRows(page, rows);
  await button(page, 'Close').click();
  await button(page, 'Add many').click();
  await expect(field(page, 'Rows from a spreadsheet')).toHaveValue(rows);
  await expect(radio(page, 'Semicolons')).toBeChecked();
  await radio(page, '1').click();
  await radio(page, 'Nothing').click();
  await expect(shown(page, 'Gym;Hall, east/west')).toBeVisible();
  await radio(page, 'Semicolons').click();
  await expect(dialog(page)).toContainText(
    /Building A · Already there.*Room 103GymHall, east\/west/,
  );
  expect(await locationsOf(school)).toHaveLength(11);

  await button(page, 'Add 3 locations').click();
  await expect(shown(page, '14 locations')).toBeVisible();
  expect(await pathsOf(school)).toContainEqual(['Gym', 'Hall, east/west']);
});

test('Add many refuses too much, and a tree of 20,000 stays usable', async ({
  server,
  phoneOf,
}) => {
  const rooms = (count) =>
    Array.from({ length: count }, (_, index) => `Tower\tRoom ${index + 1}`).join('\n');
  const page = await phoneOf((await foundSchool(server, { rooms: [] })).admin);
  await openSite(page);
  await button(page, 'Add many').click();
  await pasteRows(page, 'x'.repeat(9_000_000));
  await expect(dialog(page).getByRole('alert')).toContainText('too much to add at once');
  await button(page, 'Clear').click();
  await pasteRows(page, rooms(50_000));
  await expect(dialog(page).getByRole('alert')).toContainText('at most 50,000 locations');
  await button(page, 'Clear').click();

  await pasteRows(page, rooms(19_999));
  await button(page, 'Add 20,000 locations').click();
  await expect(button(page, 'Room 1')).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(500);
  await field(page, 'Search locations').fill('19876');
  await enterName(page, 'Edit Room 19876', 'Room 19876 (roof)');
  await expect(row(page, 'Room 19876 (roof)')).toContainText('Tower');
});

const SAME_ROWS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';', newline: '\n' }),
  tabs: (rows) => rows.map((cells) => cells.join('\t')).join('\n'),
  CRLF: (rows) => Papa.unparse(rows, { newline: '\r\n' }),
  'a title row': (rows) => Papa.unparse([['All rooms, by floor'], ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, ['', '', '', ''], ['']])),
};

for (const [name, nodeCount] of [
  ['medical-dental-clinic', 298],
  ['soda-hall', 253],
  ['tum-buildings', 585],
] as const) {
  test(`${name} goes in through Add many, and takes cases`, async ({ server, phoneOf }) => {
    test.skip(!process.env.SAMPLE_DATA, 'SAMPLE_DATA names the folder of real buildings');
    const text = readFileSync(`${process.env.SAMPLE_DATA}/trees/${name}.csv`, 'utf8');
    const rows = Papa.parse<string[]>(text.trim(), { delimiter: ',' }).data;
    const forms = Object.values(SAME_ROWS).map((write) => write(rows));
    const school = await foundSchool(server, { rooms: [] });
    const page = await phoneOf(school.admin);
    await openSite(page);

    // As many nodes as the original, and none that it lacks, is the same tree.
    await button(page, 'Add many').click();
    for (const form of [...forms, text]) {
      await pasteRows(page, '');
      await expect(button(page, 'Add')).toBeDisabled();
      await pasteRows(page, form);
      await expect(button(page, `Add ${nodeCount} locations`)).toBeEnabled();
    }
    await button(page, `Add ${nodeCount} locations`).click();
    await expect(shown(page, `${nodeCount} locations`)).toBeVisible();
    await button(page, 'Add many').click();
    for (const form of forms) {
      await pasteRows(page, '');
      await expect(shown(page, 'These rows hold no new location.')).toBeHidden();
      await pasteRows(page, form);
      await expect(shown(page, 'These rows hold no new location.')).toBeVisible();
    }
    const paths = await pathsOf(school);
    expect(paths).toHaveLength(nodeCount);

    const pathOfCase = (id) => () =>
      school.admin.call('GET', `/cases/${id}`).then(({ locationPath }) => locationPath, String);
    const browsed = paths.find((path, index) => path.length >= paths[index + 1]!.length)!;
    await page.goto(`${server.url}/report`);
    await field(page, 'Title').fill('Found by browsing');
    await button(page, /Choose location$/).click();
    for (const step of browsed) await row(dialog(page), step).last().click();
    await expect.poll(pathOfCase(await submitReport(page))).toBe(joinPath(browsed));

    const searched = paths.slice(nodeCount / 2).find((path) => path.length >= 3)!;
    await button(page, 'Back').click();
    const id = await report(page, {
      title: 'Found by search',
      place: searched.slice(-2).join(' '),
    });
    await expect.poll(pathOfCase(id)).toBe(joinPath(searched));
  });
}
