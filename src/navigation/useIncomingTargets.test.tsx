import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {generateId} from '../../dev/fake-api/ids';
import {buildAppointment} from '../../dev/fake-api/records/appointments';
import {buildCase} from '../../dev/fake-api/records/cases';
import {buildNotification} from '../../dev/fake-api/records/notifications';
import {pressButton} from '../../dev/jest/pressButton';
import {closeApp, launchApp, renderApp} from '../../dev/jest/renderApp';
import {submitSignIn} from '../../dev/jest/signIn';
import type {PushTarget} from '../types/push';

const appointment = buildAppointment({clientNote: 'I was dismissed.'});
const appointmentLink = `foja://appointment/${appointment.id}`;
const appointmentTarget: PushTarget = {
  targetType: 'appointment',
  targetId: appointment.id,
  notificationId: null,
};

function findDetail() {
  return screen.findByText(/I was dismissed/);
}

async function expectBackToOpenList() {
  await pressButton('Back');
  expect(
    await screen.findByRole('heading', {name: 'Appointments'}),
  ).toBeOnTheScreen();
}

describe('a deep link', () => {
  it('opens its appointment on a cold start', async () => {
    await renderApp({
      account: {appointments: [appointment]},
      initialUrl: appointmentLink,
    });

    expect(await findDetail()).toBeOnTheScreen();
  });

  it('opens its appointment while the app runs', async () => {
    const {adapters} = await renderApp({
      account: {appointments: [appointment]},
    });

    await act(() => adapters.links.emitUrl(appointmentLink));

    expect(await findDetail()).toBeOnTheScreen();
  });

  it('opens its case', async () => {
    const caseFile = buildCase({notes: 'Bring the payslips.'});

    await renderApp({
      account: {cases: [caseFile]},
      initialUrl: `foja://case/${caseFile.id}`,
    });

    expect(await screen.findByText('Bring the payslips.')).toBeOnTheScreen();
  });

  it('opens the Profile tab from a stacked screen', async () => {
    const {adapters} = await renderApp({
      account: {appointments: [appointment]},
      initialUrl: appointmentLink,
    });
    await findDetail();

    await act(() => adapters.links.emitUrl('foja://profile'));

    expect(await screen.findByRole('tab', {name: 'Profile'})).toBeSelected();
  });

  it('resumes after sign-in', async () => {
    const {account} = await renderApp({
      account: {appointments: [appointment]},
      initialUrl: appointmentLink,
      isSignedIn: false,
    });

    await submitSignIn(account.profile.email, account.password);

    expect(await findDetail()).toBeOnTheScreen();
  });

  it('explains and returns to the list when its record is missing', async () => {
    await renderApp({initialUrl: `foja://appointment/${generateId()}`});

    expect(
      await screen.findByText('This item is no longer available'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole('heading', {name: 'Appointments'}),
    ).toBeOnTheScreen();
  });

  it('is ignored when it is malformed', async () => {
    const {api} = await renderApp({initialUrl: 'foja://appointment/../me'});

    expect(
      await screen.findByText('No pending appointments'),
    ).toBeOnTheScreen();
    expect(api.getRequests('GET /appointments/{id}')).toEqual([]);
  });
});

describe('a tap on an OS notification', () => {
  async function launchFromTap() {
    const environment = await renderApp({
      account: {appointments: [appointment]},
    });
    await closeApp();
    const releaseProfile = environment.api.delayResponses('GET /me');
    environment.pushChannel.emitOpen(appointmentTarget);
    return {environment, releaseProfile};
  }

  it('opens its screen once, after the approval check, above the list', async () => {
    const {environment, releaseProfile} = await launchFromTap();
    await launchApp(environment);
    expect(screen.queryByText(/I was dismissed/)).not.toBeOnTheScreen();

    await act(releaseProfile);

    await findDetail();
    await expectBackToOpenList();
  });

  it('opens nothing for a lawyer who has lost approval', async () => {
    const {environment, releaseProfile} = await launchFromTap();
    environment.account.profile.approvalStatus = 'pending';
    await launchApp(environment);

    await act(releaseProfile);

    expect(await screen.findByText(/pending review/)).toBeOnTheScreen();
    expect(environment.api.getRequests('GET /appointments/{id}')).toEqual([]);
  });

  it('does not open a second copy of the screen that is showing', async () => {
    const {pushChannel} = await renderApp({
      account: {appointments: [appointment]},
      initialUrl: appointmentLink,
    });
    await findDetail();

    await act(() => pushChannel.emitOpen(appointmentTarget));

    await expectBackToOpenList();
  });

  it('marks its notification as read', async () => {
    const notification = buildNotification({targetId: appointment.id});
    const {pushChannel} = await renderApp({
      account: {appointments: [appointment], notifications: [notification]},
    });

    await act(() =>
      pushChannel.emitOpen({
        ...appointmentTarget,
        notificationId: notification.id,
      }),
    );

    await waitFor(() => expect(notification.readAt).not.toBeNull());
  });
});

describe('a sheet that is open when a deep link arrives', () => {
  async function openCaseOverCancelSheet() {
    const caseFile = buildCase({notes: 'Bring the payslips.'});
    const {adapters} = await renderApp({
      account: {appointments: [appointment], cases: [caseFile]},
      initialUrl: appointmentLink,
    });
    await pressButton('Cancel');
    await userEvent.paste(await screen.findByLabelText('Reason'), 'In court');
    await act(() => adapters.links.emitUrl(`foja://case/${caseFile.id}`));
  }

  it('does not cover the linked screen', async () => {
    await openCaseOverCancelSheet();

    await waitFor(() =>
      expect(
        screen.queryByLabelText('Reason', {includeHiddenElements: true}),
      ).toBeNull(),
    );
  });

  it('returns with its typed text after Back', async () => {
    await openCaseOverCancelSheet();
    await screen.findByText('Bring the payslips.');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('In court')).toBeOnTheScreen();
  });
});
