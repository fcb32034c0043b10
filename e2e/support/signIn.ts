import type {Page} from '@playwright/test';
import type {Credentials} from '../../src/services/authStore';

export async function submitSignIn(
  page: Page,
  {email, password}: Credentials,
): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in'}).tap();
}
