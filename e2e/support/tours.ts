// Walks through every screen and sheet, and stops at each.
import type { Page } from '@playwright/test';
import { changeMember, openMember, openSite, pasteRows, row } from './management';
import { foundSchool, type School } from './school';
import type { RunningServer } from './server';
import {
  button,
  chooseFromLibrary,
  chooseLocation,
  dialog,
  field,
  makePhoto,
  openCase,
  radio,
  report,
  shown,
  signIn,
  tab,
} from './steps';

export interface Tour {
  page: Page;
  server: RunningServer;
  school: School;
  /** Called on each screen, once `landmark` is on it. */
  stop(name: string, landmark: string | RegExp): Promise<void>;
}

const LONG_TITLE = 'Water comes through the ceiling above the electrical cabinet whenever it rains';
const LONG_NAME = 'maximiliana.featherstonehaugh';

const close = (page: Page): Promise<void> => button(dialog(page), 'Close').click();

async function wayIn({ page, server, school, stop }: Tour): Promise<void> {
  const email = school.addressOf(LONG_NAME);
  await page.goto(server.url);
  await button(page, 'Send code').click();
  await stop('Sign-in', /^Enter an e-mail address/);
  await field(page, 'E-mail').fill(email);
  const code = await server.codeFor(email, () => button(page, 'Send code').click());
  await stop('Code', 'Send a new code');
  await field(page, 'Digit 1').fill(code);
  await stop('Create Organization', 'Expected an invite?');

  for (const { admin } of [school, await foundSchool(server)])
    await admin.call('POST', '/invites', {
      email,
      role: admin === school.admin ? 'janitor' : 'admin',
    });
  await button(page, 'Check again').click();
  await stop('Choice of invites', 'You are invited');
  await row(page, 'Janitor').click();
  await stop('Cases, empty', 'No cases yet');
  await tab(page, 'Plan').click();
  await stop('Plan, empty', 'Nothing to do');
  await page.goto(`${server.url}/nowhere`);
  await stop('Missing page', 'Go to Cases');

  await changeMember(school, email, { active: false });
  await page.goto(`${server.url}/`);
  await page.waitForURL('**/sign-in');
  await signIn(page, server, email);
  await stop('Deactivated', 'Request data deletion');
}

async function reporting({ page, server, school, stop }: Tour): Promise<void> {
  const teacher = await school.add('reporter', LONG_NAME);
  await school.report(teacher, { title: LONG_TITLE, priority: 'urgent' });
  await signIn(page, server, teacher.email);
  await stop('Cases', LONG_TITLE);
  await button(page, 'Status').click();
  await stop('Status filter', 'Unfinished');
  await close(page);

  await button(page, 'New Case').click();
  await button(page, 'Submit').click();
  await stop('New Case, with mistakes', 'Choose where it is.');
  await button(page, /Choose location$/).click();
  await row(dialog(page), 'Building A').click();
  await stop('Location sheet', 'Choose Building A');
  await field(page, 'Search locations').fill('204');
  await stop('Location search', /Building B › Floor 2/);
  await close(page);
  await chooseLocation(page, '204');
  await button(page, 'Take photo').click();
  await button(page, 'Shutter').waitFor();
  await stop('Camera', 'Choose from library');
  await close(page);
  await chooseFromLibrary(page, [await makePhoto(), await makePhoto('tan')]);
  await button(page, 'Photo 2').click();
  await stop('Photo viewer', 'Retake');
  await close(page);
  await stop('New Case, filled in', 'Submit');
  await button(page, 'Back').click();
  await stop('Leaving New Case', 'Keep draft');
  await button(page, 'Discard draft').click();

  await page.context().setOffline(true);
  await report(page, { title: 'Loose tile', priority: 'Urgent' });
  await stop('Case Detail, unsent', 'Pending upload');
  await button(page, 'Back').click();
  await stop('Cases, offline', /^Offline/);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await stop('Sign-out warning', 'Stay signed in');
  await button(page, 'Stay signed in').click();
  await tab(page, 'Cases').click();
  await button(page, '1 unsent item').click();
  await stop('Unsent', 'Unsent');

  const room = await school.locate('Building A', 'Floor 1', 'Room 101');
  await school.admin.call('PUT', `/locations/${room.id}`, { ...room, archived: true });
  await page.context().setOffline(false);
  await stop('Unsent, refused', 'Choose another location');
  await button(page, 'Discard').click();
  await stop('Discarding', 'Discard this?');
  await button(page, 'Keep').click();
  await button(page, 'Choose another location').click();
  await stop('Relocating', 'Send again');
}

async function working({ page, server, school, stop }: Tour): Promise<void> {
  const { admin } = school;
  const janitor = await school.add('janitor', LONG_NAME);
  const plan = { assigneeId: janitor.id, plannedDate: '2020-01-01', estimatedMinutes: 90 };
  await school.act(admin, (await school.report(admin)).id, 'assigned', plan);
  const { id } = await school.report(admin, { title: LONG_TITLE, description: LONG_TITLE });
  await school.attach(admin, id, (await makePhoto()).buffer);
  await signIn(page, server, admin.email);

  await tab(page, 'Plan').click();
  await page.getByLabel('Other day').fill(plan.plannedDate);
  await row(page, LONG_NAME).click();
  await stop('Plan, one day', 'Leaking tap');
  await button(page, 'One person').click();
  await stop('Choice of a person', 'admin (you)');
  await radio(page, LONG_NAME).click();
  await stop('Plan, one person', 'Overdue');
  await radio(page, 'Unscheduled').click();
  await stop('Plan, unscheduled', LONG_TITLE);
  await button(page, 'Assign').click();
  await stop('Assign', 'Estimated minutes');
  await close(page);

  await openCase(page, LONG_TITLE);
  await stop('Case Detail, open', 'Accept');
  await button(page, 'Cancel case').click();
  await stop('Cancelling', 'Keep case');
  await button(page, 'Keep case').click();
  await button(page, 'Accept').click();
  await button(page, 'Plan').click();
  await stop('Plan sheet', 'Estimated minutes');
  await close(page);
  await button(page, 'Start').click();
  await stop('Case Detail, in progress', 'Complete');
  await button(page, 'Put on hold').click();
  await stop('Put on hold', 'Reason');
  await close(page);
  await button(page, 'Complete').click();
  await field(page, 'Note').fill('Sealed the roof');
  await stop('Complete', 'Note');
  await button(dialog(page), 'Complete').click();
  await stop('Case Detail, done', 'Reopen');
  await button(page, 'Reopen').click();
  await stop('Reopen', 'What is still wrong?');
}

async function managing({ page, server, school, stop }: Tour): Promise<void> {
  const { admin, site } = school;
  const janitor = await school.add('janitor', LONG_NAME);
  const paths = [['Building A', 'Floor 1', 'Room 101', 'Cupboard behind the whiteboard']];
  await admin.call('POST', `/sites/${site.id}/locations/import`, { paths });
  await signIn(page, server, admin.email);

  await tab(page, 'Sites').click();
  await stop('Sites', '12 locations');
  await openSite(page);
  await stop('Site Detail', 'Room 102');
  await button(page, 'Edit Room 102').click();
  await stop('Editing a location', 'Archive');
  await close(page);
  await button(page, 'Add many').click();
  await stop('Add many', /^One location a row/);
  await pasteRows(page, 'Gym,,Showers');
  await stop('Add many, a bad row', /^Row 1 has/);
  await pasteRows(page, 'Building,Floor,Room\nBuilding A,Floor 3,Room 301\nGym,Ground floor,Hall');
  await stop('Add many, preview', 'Preview');
  await close(page);
  await button(page, 'Back').click();

  await openMember(page, janitor.email);
  await stop('Member Detail', 'Deactivate');
  await button(page, 'Deactivate').click();
  await stop('Deactivating', 'Cancel');
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await stop('People', 'admin (you)');
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(school.addressOf('teacher'));
  await stop('Invite', 'Send invite');
  await button(page, 'Send invite').click();
  await stop('Invites', /Expires/);
  await row(page, school.addressOf('teacher')).click();
  await stop('An invite', 'Revoke');
  await close(page);

  await tab(page, 'Profile').click();
  await stop('Profile', 'Request data deletion');
  await row(page, 'Language').click();
  await stop('Language', 'Svenska');
  await close(page);
  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await stop('Deletion, refused', /at least one active administrator/);
}

export const TOURS = { 'the way in': wayIn, reporting, working, managing };

export function waitForLandmark(page: Page, landmark: string | RegExp): Promise<void> {
  return shown(page, landmark).first().waitFor();
}
