import {setLawyerApproval} from '../src/api/generated/client';
import {bookAppointment} from './support/appointments';
import {expect, test} from './support/fixtures';
import {createLawyer} from './support/lawyers';
import {submitSignIn} from './support/signIn';

test('acceptance check 1: a pending lawyer sees "pending review" and no tabs', async ({
  page,
  phone,
}) => {
  const lawyer = await createLawyer({approvalStatus: 'pending'});
  await phone.launchApp();

  await submitSignIn(page, lawyer);

  await expect(page.getByText('pending review')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance check 2: a wrong password shows its message and keeps the fields', async ({
  page,
  phone,
  lawyer,
}) => {
  await phone.launchApp();

  await submitSignIn(page, {email: lawyer.email, password: 'wrong-password'});

  await expect(page.getByText('Email or password is incorrect')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(lawyer.email);
  await expect(page.getByLabel('Password', {exact: true})).toHaveValue(
    'wrong-password',
  );
});

test("a moderator's approval opens Home without a refresh", async ({
  page,
  phone,
}) => {
  const lawyer = await createLawyer({approvalStatus: 'pending'});
  await phone.launchApp({tokens: lawyer.tokens});
  await expect(page.getByText('pending review')).toBeVisible();

  await setLawyerApproval(lawyer.id, {approvalStatus: 'approved'});

  await expect(page.getByText('No pending appointments')).toBeVisible();
});

test('a link opened while signed out leads to its appointment after sign-in', async ({
  page,
  phone,
  lawyer,
}) => {
  const clientNote = 'I was dismissed without severance.';
  const appointment = await bookAppointment(lawyer, {clientNote});
  await phone.launchApp({link: `foja://appointment/${appointment.id}`});

  await submitSignIn(page, lawyer);

  await expect(page.getByText(clientNote)).toBeVisible();
});
