// What a person does on the screens around the cases.
import { join } from 'node:path';
import type { Location, Member } from '@janitorial/domain';
import type { Locator, Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import type { School } from './school';
import { button, dialog, field, tab } from './steps';

/** A button by one of its lines, such as the title of a row with a second line. */
export const row = (scope: Page | Locator, title: string): Locator =>
  scope.getByRole('button').filter({ has: pageOf(scope).getByText(title, { exact: true }) });

const pageOf = (scope: Page | Locator): Page => ('page' in scope ? scope.page() : scope);

export async function openSite(page: Page, name = 'Main campus'): Promise<void> {
  await tab(page, 'Sites').click();
  await row(page, name).click();
  await button(page, `Edit ${name}`).waitFor();
}

export async function openMember(page: Page, email: string): Promise<void> {
  await tab(page, 'People').click();
  await page.getByRole('button').filter({ hasText: email }).click();
  await button(page, 'Save').waitFor();
}

/** Opens a sheet that asks for a name, and submits it. */
export async function enterName(page: Page, opener: string, name: string): Promise<void> {
  await button(page, opener).click();
  await field(page, 'Name').fill(name);
  await button(dialog(page), /^(Add|Save)$/).click();
}

/** Chromium takes seconds to type what it pastes at once, so the text is set in one step. */
export async function pasteRows(page: Page, text: string): Promise<void> {
  await field(page, 'Rows from a spreadsheet').evaluate((box, pasted) => {
    Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value')!.set!.call(box, pasted);
    box.dispatchEvent(new Event('input', { bubbles: true }));
  }, text);
}

export async function locationsOf({ admin, site }: School): Promise<Location[]> {
  return (await admin.call<{ items: Location[] }>('GET', `/sites/${site.id}/locations`)).items;
}

export async function memberOf({ admin }: School, email: string): Promise<Member | undefined> {
  const { items } = await admin.call<{ items: Member[] }>('GET', '/members');
  return items.find((member) => member.email === email);
}

export async function changeMember(school: School, email: string, change: object): Promise<void> {
  const { id, version } = (await memberOf(school, email))!;
  await school.admin.call('PUT', `/members/${id}`, { version, ...change });
}

/** The server does the next such call, but its reply never arrives. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** For what the API rightly does not allow. The server must have been given this `DATA_DIR`. */
export function editDatabase(dataDir: string, edit: (database: Sqlite.Database) => void): void {
  const database = new Sqlite(join(dataDir, 'janitorial.sqlite'), { fileMustExist: true });
  try {
    database.transaction(edit).immediate(database);
  } finally {
    database.close();
  }
}
