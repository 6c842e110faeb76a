import { expect, test } from './support/fixtures';
import { gate } from './support/network';
import { button, field, shown, signIn } from './support/steps';

async function askForCode(page, server, email) {
  await page.goto(server.url);
  await field(page, 'E-mail').fill(email);
  return server.codeFor(email, () => button(page, 'Send code').click());
}

test('a pasted code fills all six cells, and submits', async ({ server, school, newPhone }) => {
  const page = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  const code = await askForCode(page, server, school.admin.email);
  const verifying = gate();
  await page.route('**/auth/verify', (route) => verifying.promise.then(() => route.continue()));

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  await field(page, 'Digit 1').press('ControlOrMeta+V');
  for (const [index, digit] of [...code].entries())
    await expect(field(page, `Digit ${index + 1}`)).toHaveValue(digit);
  verifying.resolve();
  await expect(page.getByRole('heading', { name: 'Cases' })).toBeVisible();
});

test('a wrong code says so in place, and the right one can then be typed', async ({
  server,
  school,
  newPhone,
}) => {
  const page = await newPhone();
  const code = await askForCode(page, server, school.admin.email);
  await expect(field(page, 'Digit 1')).toBeFocused();
  await page.keyboard.type(code === '000000' ? '111111' : '000000', { delay: 30 });
  await expect(shown(page, 'That code is wrong or has expired.')).toBeVisible();

  await expect(field(page, 'Digit 1')).toBeFocused();
  await page.keyboard.type('9', { delay: 30 });
  await page.keyboard.press('Backspace');
  await expect(field(page, 'Digit 1')).toBeFocused();
  await page.keyboard.type(code, { delay: 30 });
  await expect(page.getByRole('heading', { name: 'Cases' })).toBeVisible();
});

test('an unreachable server says so, and Retry goes on from there', async ({
  server,
  school,
  newPhone,
}) => {
  const page = await newPhone();
  await page.goto(server.url);
  await field(page, 'E-mail').fill('not an address');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await page.route('**/api/**', (route) => route.abort());
  await field(page, 'E-mail').fill(school.admin.email);
  await button(page, 'Send code').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.unrouteAll();
  const code = await server.codeFor(school.admin.email, () => button(page, 'Retry').click());

  await page.route('**/api/**', (route) => route.abort());
  await field(page, 'Digit 1').fill(code);
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Cases' })).toBeVisible();
});

test('a link to a case opens it once after a sign-in', async ({ server, school, newPhone }) => {
  const { id } = await school.report(school.admin, { title: 'Broken window' });
  const page = await newPhone();
  await signIn(page, server, school.admin.email, `/cases/${id}`);
  await expect(page.getByRole('heading', { name: 'Broken window' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Cases' })).toBeVisible();
});
