import type {
  AppointmentCancellation,
  AppointmentCompletion,
  AppointmentDetail,
  AppointmentHistoryEntry,
  AppointmentMove,
  VersionedRequest,
} from '../../../src/api/generated/client';
import {addMinutes, getLocalDate} from '../../../src/utils/dates';
import {buildHistoryEntry} from '../records/appointments';
import {buildPayment} from '../records/payments';
import {
  findRecord,
  incrementVersion,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

/** Applies `changes` to the request's appointment and adds `event` to its history. */
export function applyAction(
  {account, params, body, now}: FakeRequest<VersionedRequest | void>,
  event: Partial<AppointmentHistoryEntry>,
  changes: Partial<AppointmentDetail> = {},
): AppointmentDetail {
  const appointment = findRecord(account.appointments, params.id);
  incrementVersion(appointment, (body || appointment).version);
  appointment.history.unshift(
    buildHistoryEntry({
      actor: 'lawyer',
      createdAt: now.toISOString(),
      ...event,
    }),
  );
  return Object.assign(appointment, {proposal: null}, changes);
}

function storeSettlement(
  {account, body, now}: FakeRequest<AppointmentCompletion>,
  {id, client, feeCentavos}: AppointmentDetail,
): void {
  if (body.payment?.status === 'unpaid') {
    account.unpaidAppointmentIds.push(id);
  }
  if (body.payment?.status === 'paid') {
    account.payments.push(
      buildPayment({
        appointmentId: id,
        clientName: client.fullName,
        amountCentavos: feeCentavos,
        method: null,
        paidOn: getLocalDate(now.getTime(), account.profile.timezone),
      }),
    );
  }
}

export const appointmentActionRoutes = {
  'POST /appointments/{id}/complete': (
    request: FakeRequest<AppointmentCompletion>,
  ): AppointmentDetail => {
    const appointment = applyAction(
      request,
      {type: 'completed'},
      {status: 'completed', completedAt: request.now.toISOString()},
    );
    storeSettlement(request, appointment);
    return appointment;
  },

  'POST /appointments/{id}/cancel': (
    request: FakeRequest<AppointmentCancellation>,
  ): AppointmentDetail =>
    applyAction(
      request,
      {type: 'canceled', note: request.body.reason},
      {
        status: 'canceled',
        canceledBy: 'lawyer',
        cancellationType: 'ordinary',
        cancelReason: request.body.reason,
      },
    ),

  'POST /appointments/{id}/no-show': (
    request: FakeRequest<VersionedRequest>,
  ): AppointmentDetail =>
    applyAction(
      request,
      {type: 'no_show'},
      {status: 'canceled', canceledBy: 'lawyer', cancellationType: 'no_show'},
    ),

  'POST /appointments/{id}/move': (
    request: FakeRequest<AppointmentMove>,
  ): AppointmentDetail => {
    const {startsAt: previousStartsAt, durationMinutes} = findRecord(
      request.account.appointments,
      request.params.id,
    );
    const {startsAt} = request.body;
    return applyAction(
      request,
      {type: 'moved', startsAt, previousStartsAt},
      {startsAt, endsAt: addMinutes(startsAt, durationMinutes)},
    );
  },

  'DELETE /appointments/{id}/reschedule': (
    request: FakeRequest,
  ): AppointmentDetail => applyAction(request, {type: 'proposal_withdrawn'}),
} satisfies FakeRoutes;
