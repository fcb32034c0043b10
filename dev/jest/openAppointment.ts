import {screen} from '@testing-library/react-native';
import type {AppointmentDetail} from '../../src/api/generated/client';
import type {FakeAccount} from '../fake-api/account';
import {buildAppointment} from '../fake-api/records/appointments';
import {buildClient} from '../fake-api/records/clients';
import type {FakeEnvironment} from '../fakeEnvironment';
import {openScreen, renderApp} from './renderApp';

/** Renders the app on the loaded detail of the lawyer's only appointment. */
export async function openAppointment(
  overrides?: Partial<AppointmentDetail>,
  accountOverrides?: Partial<FakeAccount>,
): Promise<FakeEnvironment & {appointment: AppointmentDetail}> {
  const appointment = buildAppointment(overrides);
  const environment = await renderApp({
    account: {
      appointments: [appointment],
      clients: [buildClient(appointment.client)],
      ...accountOverrides,
    },
  });
  await openScreen('AppointmentDetail', {appointmentId: appointment.id});
  await screen.findByText('History');
  return {...environment, appointment};
}
