import { expect, test } from './support/fixtures';
import { row } from './support/management';
import { button, field, radio, shown, tab } from './support/steps';

test('a chosen language covers screens, dates, refusals and pushes, and stays', async ({
  school,
  phoneOf,
}) => {
  const janitor = await school.add('janitor', 'janitor');
  const { id } = await school.report(school.admin);
  const page = await phoneOf(janitor);
  await tab(page, 'Profile').click();
  await row(page, 'Language').click();
  await radio(page, 'Español').click();
  await expect(page.getByRole('tab')).toHaveText(['Casos', 'Plan', 'Perfil']);
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  const plan = { assigneeId: janitor.id, plannedDate: '2040-12-24', estimatedMinutes: 30 };
  await school.act(school.admin, id, 'assigned', plan);
  await expect(page.getByRole('alert')).toContainText(/asign/i);
  await tab(page, 'Plan').click();
  await expect(shown(page, '1 caso · 30 min')).toBeVisible();
  await expect(shown(page, '24 dic 2040')).toBeVisible();

  await page.reload();
  await tab(page, 'Perfil').click();
  await row(page, 'Nombre').click();
  await field(page, 'Nombre').fill('x'.repeat(121));
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Usa como máximo 120 caracteres.')).toBeVisible();
});

test("the device's language leads the way in, and becomes a new member's default", async ({
  server,
  school,
  newPhone,
  phoneOf,
}) => {
  const [founder, invited] = [school.addressOf('rektor'), school.addressOf('larare')];
  const page = await newPhone({ locale: 'sv-SE' });
  await page.goto(server.url);
  await field(page, 'E-post').fill(founder);
  const code = await server.codeFor(founder, () => button(page, 'Skicka kod').click());
  await field(page, 'Siffra 1').fill(code);
  await expect(radio(page, 'Svenska')).toBeChecked();
  await field(page, 'Organisationens namn').fill('Norra skolan');
  await field(page, 'Första objektets namn').fill('Huvudbyggnaden');
  await button(page, 'Skapa organisation').click();

  await tab(page, 'Personer').click();
  await button(page, 'Bjud in').click();
  await field(page, 'E-post').fill(founder);
  await button(page, 'Skicka inbjudan').click();
  await expect(shown(page, 'Personen är redan medlem.')).toBeVisible();
  await field(page, 'E-post').fill(invited);
  await button(page, 'Skicka inbjudan').click();
  await expect(row(page, invited)).toContainText('Anmälare · Huvudbyggnaden');

  await expect(shown(await phoneOf({ email: invited }), 'Inga ärenden än')).toBeVisible();
});
