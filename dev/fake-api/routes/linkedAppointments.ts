import type {
  AppointmentDetail,
  LinkedAppointment,
  LinkedAppointmentPage,
  ListCaseAppointmentsParams,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {
  findRecord,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

type PageRequest = FakeRequest<void, ListCaseAppointmentsParams>;

function toLinkedAppointment(
  appointment: AppointmentDetail,
): LinkedAppointment {
  return {
    id: appointment.id,
    caseId: appointment.caseId,
    startsAt: appointment.startsAt,
    durationMinutes: appointment.durationMinutes,
    mode: appointment.mode,
    status: appointment.status,
    cancellationType: appointment.cancellationType,
    feeCentavos: appointment.feeCentavos,
  };
}

/** `ownerId` is the id of a case or of a client. */
export function listLinkedAppointments(
  {appointments}: FakeAccount,
  ownerId: string,
  query: ListCaseAppointmentsParams = {},
): LinkedAppointmentPage {
  const items = appointments
    .filter(({caseId, client}) => [caseId, client.id].includes(ownerId))
    .sort((first, second) => second.startsAt.localeCompare(first.startsAt))
    .map(toLinkedAppointment);
  return paginate(items, query);
}

export const linkedAppointmentRoutes = {
  'GET /cases/{id}/appointments': ({
    account,
    params,
    query,
  }: PageRequest): LinkedAppointmentPage =>
    listLinkedAppointments(
      account,
      findRecord(account.cases, params.id).id,
      query,
    ),

  'GET /clients/{id}/appointments': ({
    account,
    params,
    query,
  }: PageRequest): LinkedAppointmentPage =>
    listLinkedAppointments(
      account,
      findRecord(account.clients, params.id).id,
      query,
    ),
} satisfies FakeRoutes;
