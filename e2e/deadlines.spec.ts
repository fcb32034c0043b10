import type {Page} from '@playwright/test';
import type {Phone} from '../dev/playwright/Phone';
import {createDeadline, getCase} from '../src/api/generated/client';
import {getRelativeDate} from './support/appointments';
import {createCase, openCase, startScheduleEntry} from './support/cases';
import {expect, test} from './support/fixtures';

async function enterNotice(
  page: Page,
  phone: Phone,
  effectiveAfterLabel: string,
): Promise<void> {
  await startScheduleEntry(page, 'Deadline');
  await page
    .getByRole('textbox', {name: 'What is due'})
    .fill('Recurso de revisión');
  await page.getByRole('button', {name: 'Count business days'}).tap();
  await page.getByRole('button', {name: 'Date of notice'}).tap();
  await phone.pickDateTime('2027-01-28');
  await page.getByRole('textbox', {name: 'Business days'}).fill('10');
  await page.getByRole('radio', {name: effectiveAfterLabel}).tap();
}

test("the calculator counts a deadline and remembers the court's non-business date", async ({
  page,
  phone,
  lawyer,
}) => {
  const caseFile = await createCase({
    practiceArea: 'amparo',
    court: 'Juzgado Quinto de Distrito',
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await openCase(page, caseFile);

  await enterNotice(page, phone, 'In 1 business day');
  await expect(page.getByText('Last day: Monday, February 15')).toBeVisible();
  await expect(page.getByText('Constitution Day')).toBeVisible();
  await page.getByRole('button', {name: /Monday, February 1\b/}).tap();
  await page.getByRole('button', {name: 'Confirm Tuesday, February 16'}).tap();
  await page.getByRole('button', {name: 'Save deadline'}).tap();

  await expect(page.getByText('Deadline saved')).toBeVisible();
  expect((await getCase(caseFile.id)).deadlines).toMatchObject([
    {dueDate: '2027-02-16'},
  ]);

  await enterNotice(page, phone, 'That day');
  await expect(page.getByText('Last day: Monday, February 15')).toBeVisible();
  await expect(page.getByText('Marked by you for this court')).toBeVisible();
});

test('a criminal matter takes a typed date', async ({page, phone, lawyer}) => {
  const caseFile = await createCase({
    title: 'Defensa por robo',
    practiceArea: 'criminal',
  });
  await phone.launchApp({tokens: lawyer.tokens});
  await openCase(page, caseFile);

  await startScheduleEntry(page, 'Deadline');
  await expect(page.getByText('from moment to moment')).toBeVisible();
  await page.getByRole('textbox', {name: 'What is due'}).fill('Apelación');
  await page.getByRole('button', {name: 'Due date'}).tap();
  await phone.pickDateTime(getRelativeDate(1));
  await page.getByRole('button', {name: 'Save deadline'}).tap();

  await expect(page.getByRole('button', {name: 'Apelación'})).toContainText(
    'Due tomorrow',
  );
});

test("today's and overdue deadlines stay on Appointments until they are done", async ({
  page,
  phone,
  lawyer,
}) => {
  const {id: caseId} = await createCase();
  await createDeadline({
    caseId,
    title: 'Aclarar la demanda',
    dueDate: getRelativeDate(-2),
  });
  await createDeadline({
    caseId,
    title: 'Presentar réplica',
    dueDate: getRelativeDate(0),
  });
  await createDeadline({
    caseId,
    title: 'Ofrecer pruebas',
    dueDate: getRelativeDate(5),
  });
  await phone.launchApp({tokens: lawyer.tokens});
  const rows = page.getByRole('button', {name: 'Despido injustificado'});
  await expect(rows).toHaveText([
    /Aclarar la demanda.*Overdue/,
    /Presentar réplica.*Due today/,
  ]);

  await rows.first().tap();
  await page.getByRole('button', {name: 'Mark done'}).tap();
  await expect(page.getByText('You marked it done')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();

  await expect(rows).toHaveText([/Presentar réplica/]);
});

test('a deadline that was never opened is readable offline', async ({
  page,
  phone,
  lawyer,
}) => {
  const {id: caseId} = await createCase();
  await createDeadline({
    caseId,
    title: 'Presentar réplica',
    dueDate: getRelativeDate(0),
  });
  await phone.launchApp({tokens: lawyer.tokens});
  const row = page.getByRole('button', {name: 'Presentar réplica'});
  await expect(row).toBeVisible();

  await phone.setSetting('isOffline', true);
  await row.tap();

  await expect(
    page.getByRole('heading', {name: 'Presentar réplica'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Mark done'})).toBeDisabled();
});
