import type {Page} from '@playwright/test';
import * as api from '../../src/api/generated/client';

/** Creates a case for a new client of the last created lawyer. */
export async function createCase(
  fields: Partial<api.CaseCreate> = {},
  fullName = 'Rosa Elena Castañeda',
): Promise<api.CaseDetail> {
  const client = await api.createClient({fullName});
  return api.createCase({
    clientId: client.id,
    title: 'Despido injustificado',
    ...fields,
  });
}

export async function openCase(
  page: Page,
  {title}: api.CaseDetail,
): Promise<void> {
  await page.getByRole('tab', {name: 'Cases'}).tap();
  await page.getByRole('button', {name: title}).tap();
}

/** Opens the form of a new schedule entry from Case Detail. */
export async function startScheduleEntry(
  page: Page,
  kind: 'Hearing' | 'Deadline',
): Promise<void> {
  await page.getByRole('button', {name: 'Add', exact: true}).tap();
  await page.getByRole('dialog').getByRole('button', {name: kind}).tap();
}
