import type {
  Block,
  Holiday,
  Schedule,
  Slot,
} from '../../../src/api/generated/client';
import {addMinutes, toInstant} from '../../../src/utils/dates';
import {generateId} from '../ids';

const TIME_ZONE = 'America/Mexico_City';

/** By default, the schedule of a new lawyer: it has no hours. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    version: 1,
    slotMinutes: 60,
    feeCentavos: 0,
    modes: ['in_person'],
    rules: [],
    timezone: TIME_ZONE,
    minimumNoticeMinutes: 0,
    bufferMinutes: 0,
    maxAdvanceDays: 90,
    isBookingPaused: false,
    ...overrides,
  };
}

/** By default, a free hour on Tuesday 2027-02-09 at 10:00 in Mexico City. */
export function buildSlot(overrides: Partial<Slot> = {}): Slot {
  const {
    startsAt = '2027-02-09T16:00:00Z',
    state = 'free',
    closedReason = null,
  } = overrides;
  return {
    startsAt,
    endsAt: addMinutes(startsAt, 60),
    state,
    isBookable: state === 'free' && closedReason === null,
    closedReason,
    label: null,
    appointmentId: null,
    blockId: null,
    hearingId: null,
    caseId: null,
    ...overrides,
  };
}

/** By default, Tuesday 2027-02-09 from 10:00 to 12:00 in Mexico City. */
export function buildBlock(overrides: Partial<Block> = {}): Block {
  return {
    id: generateId(),
    startsAt: '2027-02-09T16:00:00Z',
    endsAt: '2027-02-09T18:00:00Z',
    reason: null,
    ...overrides,
  };
}

export function buildHoliday(date: string, name: string): Holiday {
  return {
    date,
    name,
    startsAt: toInstant(date, '00:00', TIME_ZONE),
    endsAt: toInstant(date, '24:00', TIME_ZONE),
    isBlocked: false,
  };
}
