import {act, screen} from '@testing-library/react-native';
import type {FakeAccount} from '../../../dev/fake-api/account';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openDeletion(account?: Partial<FakeAccount>) {
  const environment = await renderApp({account});
  await openScreen('DeleteAccount');
  return environment;
}

async function confirmDeletion() {
  await pressButton('Request deletion');
  await pressButton('Yes, delete my account');
}

it('signs out once the deletion is confirmed', async () => {
  const {adapters} = await openDeletion();

  await confirmDeletion();

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('We received your deletion request'),
  ).toBeOnTheScreen();
  expect(await adapters.tokenStore.loadTokens()).toBeNull();
});

it('sends nothing until it is confirmed', async () => {
  const {api} = await openDeletion();

  await pressButton('Request deletion');

  expect(await screen.findByText('Delete your account?')).toBeOnTheScreen();
  expect(api.getRequests('POST /me/deletion-request')).toEqual([]);
});

it('lists the future appointments that prevent the deletion', async () => {
  const appointment = buildAppointment({startsAt: '2027-02-10T16:00:00Z'});
  await openDeletion({appointments: [appointment]});

  await confirmDeletion();

  expect(
    await screen.findByText(/Cancel it before you delete/),
  ).toBeOnTheScreen();
  expect(screen.getByText(appointment.client.fullName)).toBeOnTheScreen();
});

it('stays signed in and shows the error when the request fails', async () => {
  const {adapters, api} = await openDeletion();
  api.failNext('POST /me/deletion-request', 'server_error');

  await confirmDeletion();

  expect(await screen.findByText(/problem is on our side/)).toBeOnTheScreen();
  expect(await adapters.tokenStore.loadTokens()).not.toBeNull();
});

it('is available to a rejected lawyer', async () => {
  await renderApp({
    account: {profile: buildProfile({approvalStatus: 'rejected'})},
  });
  await pressButton('Request data deletion');

  await confirmDeletion();

  expect(
    await screen.findByText('We received your deletion request'),
  ).toBeOnTheScreen();
});

describe('for a pending lawyer with a future appointment', () => {
  beforeEach(async () => {
    await renderApp({
      account: {
        profile: buildProfile({approvalStatus: 'pending'}),
        appointments: [buildAppointment({startsAt: '2027-02-10T16:00:00Z'})],
      },
    });
    await pressButton('Request data deletion');
    await confirmDeletion();
  });

  it('asks before it cancels the appointment', async () => {
    expect(await screen.findByText(/we'll cancel them/)).toBeOnTheScreen();
  });

  it('requests the deletion once the cancellation is confirmed', async () => {
    await pressButton('Cancel them and delete');
    await pressButton('Yes, delete my account');

    expect(
      await screen.findByText('We received your deletion request'),
    ).toBeOnTheScreen();
  });
});

it('disables the request when offline', async () => {
  const {adapters} = await openDeletion();

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', {name: 'Request deletion'})).toBeDisabled();
});
