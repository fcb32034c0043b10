import type {
  AppointmentClient,
  AppointmentDetail,
  AppointmentHistoryEntry,
  Proposal,
} from '../../../src/api/generated/client';
import {addMinutes} from '../../../src/utils/dates';
import {generateId} from '../ids';

export function buildAppointmentClient(
  overrides: Partial<AppointmentClient> = {},
): AppointmentClient {
  return {
    id: generateId(),
    fullName: 'Rosa Elena Castañeda',
    email: 'rosa@example.com',
    phone: '+525655500142',
    city: 'Ciudad de México',
    isFromDirectory: true,
    ...overrides,
  };
}

export function buildHistoryEntry(
  overrides: Partial<AppointmentHistoryEntry> = {},
): AppointmentHistoryEntry {
  return {
    type: 'booked',
    actor: 'client',
    startsAt: null,
    previousStartsAt: null,
    note: null,
    createdAt: '2027-02-05T18:00:00Z',
    ...overrides,
  };
}

/** By default, it proposes Thursday 2027-02-11 at 11:00 in Mexico City. */
export function buildProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    id: generateId(),
    status: 'awaiting',
    proposedStartsAt: '2027-02-11T17:00:00Z',
    message: null,
    expiresAt: '2027-02-09T16:00:00Z',
    createdAt: '2027-02-08T13:00:00Z',
    ...overrides,
  };
}

/** By default, it is pending on Tuesday 2027-02-09 at 10:00 in Mexico City. */
export function buildAppointment(
  overrides: Partial<AppointmentDetail> = {},
): AppointmentDetail {
  const {
    status = 'pending',
    startsAt = '2027-02-09T16:00:00Z',
    durationMinutes = 60,
    caseFile = null,
  } = overrides;
  const endsAt = addMinutes(startsAt, durationMinutes);
  const isCanceled = status === 'canceled';

  return {
    id: generateId(),
    version: 1,
    status,
    startsAt,
    endsAt,
    durationMinutes,
    feeCentavos: 80_000,
    mode: 'in_person',
    caseId: caseFile?.id ?? null,
    caseFile,
    clientNote: null,
    canceledBy: isCanceled ? 'client' : null,
    cancellationType: isCanceled ? 'ordinary' : null,
    cancelReason: null,
    completedAt: status === 'completed' ? endsAt : null,
    updatedAt: '2027-02-05T18:00:00Z',
    client: buildAppointmentClient(),
    proposal: null,
    addressOverride: null,
    videoUrlOverride: null,
    location: null,
    history: [buildHistoryEntry({startsAt})],
    ...overrides,
  };
}
