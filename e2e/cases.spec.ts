import {createClient, getCase, updateCase} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {createCase, openCase} from './support/cases';
import {expect, test} from './support/fixtures';

test('acceptance check 3: a new lawyer sees each empty state and $0.00', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(page.getByText('No pending appointments')).toBeVisible();

  await page.getByRole('tab', {name: 'Cases'}).tap();
  await expect(
    page.getByText('Cases appear after your first appointment'),
  ).toBeVisible();

  await page.getByRole('tab', {name: 'Income'}).tap();
  await expect(page.getByText('No completed appointments')).toBeVisible();
  await expect(page.getByRole('heading', {name: '$0.00'})).toBeVisible();
});

test("a first booking opens a case with the client's details and the appointment", async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Cases'}).tap();

  const {client} = await bookAppointment(lawyer);

  await page
    .getByRole('button', {name: 'Next appointment: tomorrow, 09:00'})
    .tap();
  await expect(page.getByText(`55 5555 0142 · ${client.email}`)).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'In-person appointment'}),
  ).toContainText('Tomorrow, 09:00');
});

test('search ignores accents and covers the court details', async ({
  page,
  phone,
  lawyer,
}) => {
  await createCase({title: 'Pensión alimenticia'}, 'José Ángel Muñoz');
  await createCase({
    title: 'Despido',
    docketNumber: '1482/2026',
    court: 'Tribunal Cuarto',
    practiceArea: 'labor',
    opposingParty: 'Textiles La Aurora',
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Cases'}).tap();
  const rows = page.getByRole('button', {name: 'No upcoming appointments'});

  // Consecutive searches have different results, so that no assertion passes on the previous one.
  for (const [searchText, expectedRows] of [
    ['jose', [/Pensión/]],
    ['1482/2026', [/Despido/]],
    ['ÁNGEL', [/Pensión/]],
    ['cuarto laboral', [/Despido/]],
    ['munoz pension', [/Pensión/]],
    ['aurora', [/Despido/]],
    ['%', []],
  ] as const) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(rows).toHaveText(expectedRows);
  }
});

test('a new case against a client warns of the conflict in both cases', async ({
  page,
  phone,
  lawyer,
}) => {
  const existingCase = await createCase({}, 'Irene Solís Vega');
  await createClient({fullName: 'Pablo Zúñiga León'});
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Cases'}).tap();
  const warning = page.getByText(
    'The opposing party matches your client Irene Solís Vega',
  );

  await page.getByRole('button', {name: 'New case'}).tap();
  await page.getByRole('button', {name: 'Pablo Zúñiga León'}).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', {name: 'Title'}).fill('Divorcio');
  await page
    .getByRole('textbox', {name: 'Opposing party'})
    .fill('irene solis vega');
  await expect(warning).toBeVisible();
  await page.getByRole('button', {name: 'Create case'}).tap();

  await expect(page.getByRole('heading', {name: 'Divorcio'})).toBeVisible();
  await expect(warning).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();
  await openCase(page, existingCase);
  await expect(
    page.getByText('is the party opposing Pablo Zúñiga León in “Divorcio”'),
  ).toBeVisible();
});

test('typed notes survive a restart and an edit on another device', async ({
  page,
  phone,
  lawyer,
}) => {
  const caseFile = await createCase({notes: 'Seis años.'});
  await phone.launchApp({tokens: lawyer.tokens});
  await openCase(page, caseFile);
  await page.getByRole('button', {name: 'Edit notes'}).tap();
  await page
    .getByRole('textbox')
    .fill("Seis años.\nTestigo: Inés D'Ávila & <Hijos>");
  await updateCase(caseFile.id, {
    version: caseFile.version,
    notes: 'Seis años. Ofrecen convenio.',
  });

  await phone.launchApp();
  await openCase(page, caseFile);
  await page.getByRole('button', {name: 'Keep writing'}).tap();
  await page.getByRole('button', {name: 'Save notes'}).tap();
  await page.getByRole('button', {name: 'Keep both'}).tap();

  await expect(page.getByText('Notes saved')).toBeVisible();
  expect((await getCase(caseFile.id)).notes).toBe(
    "Seis años. Ofrecen convenio.\n\nTestigo: Inés D'Ávila & <Hijos>",
  );
});

test('an edited case is closed and leaves the open list', async ({
  page,
  phone,
  lawyer,
}) => {
  const caseFile = await createCase();
  await phone.launchApp({tokens: lawyer.tokens});
  await openCase(page, caseFile);

  await page.getByRole('button', {name: 'Edit case'}).tap();
  await page.getByRole('textbox', {name: 'Docket number'}).fill('1482/2026');
  await page.getByRole('button', {name: 'Save changes'}).tap();
  await page.getByRole('button', {name: 'Close case'}).tap();
  await page.getByRole('button', {name: 'Yes, close it'}).tap();
  await expect(page.getByRole('button', {name: 'Reopen case'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();

  const row = page.getByRole('button', {name: caseFile.title});
  await expect(row).toBeHidden();
  await page.getByRole('radio', {name: 'Closed'}).tap();
  await expect(row).toContainText('1482/2026');
});
