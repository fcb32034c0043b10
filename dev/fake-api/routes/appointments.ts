import type {
  AppointmentCase,
  AppointmentCreate,
  AppointmentDetail,
  AppointmentListItem,
  AppointmentPage,
  AppointmentSummary,
  AppointmentUpdate,
  ListAppointmentsParams,
} from '../../../src/api/generated/client';
import {getLocalDate} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildAppointment, buildHistoryEntry} from '../records/appointments';
import {
  findRecord,
  incrementVersion,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

export function toListItem({
  caseFile,
  addressOverride,
  videoUrlOverride,
  location,
  history,
  ...listItem
}: AppointmentDetail): AppointmentListItem {
  return listItem;
}

export function listByStatus(
  {appointments}: FakeAccount,
  status: AppointmentDetail['status'],
): AppointmentDetail[] {
  const direction = status === 'pending' ? 1 : -1;
  return appointments
    .filter(appointment => appointment.status === status)
    .sort(
      (first, second) =>
        direction * (Date.parse(first.startsAt) - Date.parse(second.startsAt)),
    );
}

function resolveLocation(
  {profile}: FakeAccount,
  appointment: AppointmentDetail,
): string | null {
  return appointment.mode === 'video'
    ? (appointment.videoUrlOverride ?? profile.videoUrl)
    : (appointment.addressOverride ?? profile.officeAddress);
}

function findCaseFile(
  {cases}: FakeAccount,
  caseId: string | null | undefined,
): AppointmentCase | null {
  if (!caseId) {
    return null;
  }
  const {id, title, status} = findRecord(cases, caseId);
  return {id, title, status};
}

export const appointmentRoutes = {
  'GET /appointments': ({
    account,
    query,
  }: FakeRequest<void, ListAppointmentsParams>): AppointmentPage =>
    paginate(
      listByStatus(account, query.status ?? 'pending').map(toListItem),
      query,
    ),

  'POST /appointments': ({
    account,
    body: {id, clientId, caseId, ...fields},
    now,
  }: FakeRequest<AppointmentCreate>): AppointmentDetail => {
    const {version, isBlocked, ...client} = findRecord(
      account.clients,
      clientId,
    );
    const appointment = buildAppointment({
      ...fields,
      id: id ?? generateId(),
      client,
      caseFile: findCaseFile(account, caseId),
      history: [
        buildHistoryEntry({
          actor: 'lawyer',
          startsAt: fields.startsAt,
          createdAt: now.toISOString(),
        }),
      ],
    });
    appointment.location = resolveLocation(account, appointment);
    account.appointments.push(appointment);
    return appointment;
  },

  'GET /appointments/summary': ({
    account,
    now,
  }: FakeRequest): AppointmentSummary => {
    const {timezone} = account.profile;
    const today = getLocalDate(now.getTime(), timezone);
    const starts = listByStatus(account, 'pending').map(
      ({startsAt}) => startsAt,
    );
    return {
      todayCount: starts.filter(
        start => getLocalDate(start, timezone) === today,
      ).length,
      nextStartsAt: starts.find(start => new Date(start) > now) ?? null,
    };
  },

  'GET /appointments/{id}': ({
    account,
    params,
  }: FakeRequest): AppointmentDetail =>
    findRecord(account.appointments, params.id),

  'PATCH /appointments/{id}': ({
    account,
    params,
    body: {version, ...changes},
  }: FakeRequest<AppointmentUpdate>): AppointmentDetail => {
    const appointment = findRecord(account.appointments, params.id);
    incrementVersion(appointment, version);
    Object.assign(appointment, changes);
    appointment.caseFile = findCaseFile(account, appointment.caseId);
    appointment.location = resolveLocation(account, appointment);
    return appointment;
  },
} satisfies FakeRoutes;
