import {readFile} from 'node:fs/promises';
import {
  completeAppointment,
  getAppointment,
  type Settlement,
} from '../src/api/generated/client';
import {bookPastAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';
import {changeSchedule, type TestLawyer} from './support/lawyers';

async function seedCompletedAppointment(
  lawyer: TestLawyer,
  {
    fullName = 'Jorge Ibáñez Ruiz',
    payment,
  }: {fullName?: string; payment?: Settlement} = {},
) {
  const {id} = await bookPastAppointment(lawyer, {client: {fullName}});
  const {version} = await getAppointment(id);
  return completeAppointment(id, {version, payment});
}

test('acceptance check 9: Income shows the total, count and average', async ({
  page,
  phone,
  lawyer,
}) => {
  for (const feeCentavos of [50_000, 75_050, 0]) {
    await changeSchedule({feeCentavos});
    await seedCompletedAppointment(lawyer);
  }
  await phone.launchApp({tokens: lawyer.tokens});

  await page.getByRole('tab', {name: 'Income'}).tap();

  await expect(page.getByRole('heading', {name: '$1,250.50'})).toBeVisible();
  await expect(page.getByLabel('3 completed appointments')).toBeVisible();
  await expect(page.getByLabel('$416.83 average fee')).toBeVisible();
});

test('a payment on an unpaid appointment is recorded, corrected and removed', async ({
  page,
  phone,
  lawyer,
}) => {
  const {client} = await seedCompletedAppointment(lawyer, {
    payment: {status: 'unpaid'},
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Income'}).tap();
  await page.getByRole('button', {name: /^Owed.+\$800\.00/}).tap();
  await page.getByRole('button', {name: client.fullName}).tap();

  await page.getByRole('button', {name: 'Record payment'}).tap();
  await page.getByRole('textbox', {name: 'Amount'}).fill('300');
  await page.getByRole('button', {name: 'Save payment'}).tap();
  await expect(page.getByText('$500.00 owed')).toBeVisible();

  await page.getByRole('button', {name: /^Cash/}).tap();
  await page.getByRole('textbox', {name: 'Amount'}).fill('350.50');
  await page.getByRole('button', {name: 'Save changes'}).tap();
  await expect(page.getByText('$449.50 owed')).toBeVisible();

  await page.getByRole('button', {name: /^Cash/}).tap();
  await page.getByRole('button', {name: 'Remove payment'}).tap();
  await page.getByRole('button', {name: 'Yes, remove it'}).tap();
  await expect(page.getByText('$800.00 owed')).toBeVisible();
});

test("a case's agreed fee and its advance reach Owed and Collected", async ({
  page,
  phone,
  lawyer,
}) => {
  const {caseId} = await seedCompletedAppointment(lawyer, {
    payment: {status: 'unpaid'},
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await phone.openScreen('CaseDetail', {caseId: caseId!});

  await page.getByRole('button', {name: 'No agreed fee'}).tap();
  await page.getByRole('textbox', {name: 'Total for the case'}).fill('25,000');
  await page.getByRole('button', {name: 'Save', exact: true}).tap();
  await expect(page.getByText('$25,000.00 owed')).toBeVisible();
  await page.getByRole('button', {name: 'Record payment'}).tap();
  await page.getByRole('textbox', {name: 'Amount'}).fill('8000');
  await page.getByRole('button', {name: 'Save payment'}).tap();
  await expect(page.getByText('Payment recorded')).toBeVisible();
  await phone.openScreen('Home', {screen: 'Income'});

  await expect(page.getByRole('button', {name: /^Owed/})).toContainText(
    '$17,000.00',
  );
  await expect(page.getByRole('button', {name: /^Collected/})).toContainText(
    '$8,000.00',
  );
});

test('the shared CSV is UTF-8 for Excel and keeps a formula as text', async ({
  page,
  phone,
  lawyer,
}) => {
  await seedCompletedAppointment(lawyer, {fullName: '=1+1 Ibáñez'});
  await phone.launchApp({tokens: lawyer.tokens});
  await page.getByRole('tab', {name: 'Income'}).tap();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Export'}).tap(),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF/);
  expect(csv).toContain("'=1+1 Ibáñez");
});
