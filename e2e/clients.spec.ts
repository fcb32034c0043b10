import type {Page} from '@playwright/test';
import {
  createClient,
  listClients,
  reportClient,
} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';

async function openClientList(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Cases'}).tap();
  await page.getByRole('button', {name: 'Clients'}).tap();
}

test('a matching phone suggests the existing client and merges nothing', async ({
  page,
  phone,
  lawyer,
}) => {
  await createClient({fullName: 'José Ángel Muñoz', phone: '+525655500142'});
  await phone.launchApp({tokens: lawyer.tokens});
  await openClientList(page);

  await page.getByRole('button', {name: 'New client'}).tap();
  await page.getByRole('textbox', {name: 'Full name'}).fill('Lucía Muñoz');
  await page.getByRole('textbox', {name: 'Phone'}).fill('(56) 5550-0142');
  await expect(
    page.getByText('José Ángel Muñoz already has this phone.'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Add client'}).tap();

  await expect(page.getByRole('heading', {name: 'Lucía Muñoz'})).toBeVisible();
  expect((await listClients()).items).toMatchObject([
    {fullName: 'José Ángel Muñoz', phone: '+525655500142'},
    {fullName: 'Lucía Muñoz', phone: '+525655500142'},
  ]);
});

test("a client's phone is refused when incomplete and saved in its clean form", async ({
  page,
  phone,
  lawyer,
}) => {
  const {fullName} = await createClient({fullName: 'Pablo Zúñiga León'});
  await phone.launchApp({tokens: lawyer.tokens});
  await openClientList(page);
  await page.getByRole('button', {name: fullName}).tap();
  await page.getByRole('button', {name: 'Edit client'}).tap();

  await page.getByRole('textbox', {name: 'Phone'}).fill('5550');
  await page.getByRole('button', {name: 'Save changes'}).tap();
  await expect(page.getByText('Enter a 10-digit number')).toBeVisible();
  await page.getByRole('textbox', {name: 'Phone'}).fill('+52 1 56 5550 0142');
  await page.getByRole('button', {name: 'Save changes'}).tap();

  await page.getByRole('button', {name: 'Call'}).tap();
  expect(await phone.getOpenedUrls()).toEqual(['tel:+525655500142']);
});

test("a stopped client's bookings are allowed again", async ({
  page,
  phone,
  lawyer,
}) => {
  const {id, client} = await bookAppointment(lawyer);
  await reportClient(id, {
    reason: 'no_show_pattern',
    details: 'Missed three appointments.',
    blocksClient: true,
  });
  await expect(bookAppointment(lawyer, {client})).rejects.toThrow();
  await phone.launchApp({tokens: lawyer.tokens});
  await openClientList(page);

  await page.getByRole('button', {name: 'Bookings stopped'}).tap();
  await page.getByRole('button', {name: 'Allow their bookings'}).tap();

  await expect(page.getByText('They can book again')).toBeVisible();
  expect(await bookAppointment(lawyer, {client})).toMatchObject({
    status: 'pending',
  });
});
