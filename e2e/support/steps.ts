// What a person does in the app, by the labels that they see.
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import type { RunningServer } from './server';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });
export const radio = (scope: Scope, name: string): Locator =>
  scope.getByRole('radio', { name, exact: true });
export const field = (scope: Scope, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string): Locator =>
  page.getByRole('tab', { name, exact: true });
/** The topmost sheet or confirmation. */
export const dialog = (page: Page): Locator => page.getByRole('dialog').last();
/** Screens further down the stack stay in the page, hidden. */
export const shown = (scope: Scope, text: string | RegExp): Locator =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export async function signIn(
  page: Page,
  server: RunningServer,
  email: string,
  path = '/',
): Promise<void> {
  if (!page.url().endsWith('/sign-in')) await page.goto(server.url + path);
  await field(page, 'E-mail').fill(email);
  const code = await server.codeFor(email, () => button(page, 'Send code').click());
  await field(page, 'Digit 1').fill(code);
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}

export async function chooseLocation(page: Page, query: string): Promise<void> {
  await button(page, /Choose location$/).click();
  await field(page, 'Search locations').fill(query);
  await dialog(page).getByRole('button').nth(1).click();
}

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function chooseFromLibrary(
  page: Page,
  files: Upload[] | string[],
  scope: Scope = page,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(scope, 'Choose from library').click();
  await (await chooser).setFiles(files);
}

export async function makePhoto(background = 'teal', width = 2400, height = 1800): Promise<Upload> {
  const buffer = await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

export interface Report {
  title: string;
  /** Searched for in the location sheet. */
  place?: string;
  priority?: string;
  photos?: Upload[] | string[];
}

/** From the Cases tab to a filled-in form. */
export async function fillReport(
  page: Page,
  { title, place = 'Room 101', priority, photos }: Report,
): Promise<void> {
  await button(page, 'New Case').click();
  await field(page, 'Title').fill(title);
  await chooseLocation(page, place);
  if (priority) await radio(page, priority).click();
  if (photos) {
    await chooseFromLibrary(page, photos);
    await button(page, `Photo ${photos.length}`).waitFor();
  }
}

/** Answers with the id of the case that opens. */
export async function submitReport(page: Page): Promise<string> {
  await button(page, 'Submit').click();
  await page.waitForURL(/\/cases\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

export async function report(page: Page, fields: Report): Promise<string> {
  await fillReport(page, fields);
  return submitReport(page);
}

export async function openCase(page: Page, title: string): Promise<void> {
  await page.getByRole('button').filter({ hasText: title }).last().click();
  await page.getByRole('heading', { name: 'Timeline' }).waitFor();
}

/** Waits until the app can be opened with no connection. */
export async function waitUntilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
