import type {
  DeadlineItem,
  HearingItem,
  LinkedAppointment,
} from '../../api/generated/client';
import {getLocalDate, getLocalTime} from '../../utils/dates';

/** `date` and `time` are local. A deadline's `time` is empty, so it sorts first in its day. */
export type AgendaEntry = {id: string; date: string; time: string} & (
  | {type: 'appointment'; record: LinkedAppointment}
  | {type: 'hearing'; record: HearingItem}
  | {type: 'deadline'; record: DeadlineItem}
);

export interface AgendaRecords {
  appointments?: LinkedAppointment[];
  hearings?: HearingItem[];
  deadlines?: DeadlineItem[];
}

export interface AgendaEntries {
  /** Soonest first. Overdue deadlines and appointments stay here until they are closed. */
  pendingEntries: AgendaEntry[];
  /** Latest first. */
  pastEntries: AgendaEntry[];
}

function isPending(entry: AgendaEntry, today: string): boolean {
  switch (entry.type) {
    case 'appointment':
      return entry.record.status === 'pending';
    case 'hearing':
      return entry.date >= today;
    case 'deadline':
      return entry.record.completedAt === null;
  }
}

export function buildAgendaEntries(
  {appointments = [], hearings = [], deadlines = []}: AgendaRecords,
  {today, timeZone}: {today: string; timeZone: string},
): AgendaEntries {
  const getTimedFields = ({id, startsAt}: LinkedAppointment | HearingItem) => ({
    id,
    date: getLocalDate(startsAt, timeZone),
    time: getLocalTime(startsAt, timeZone),
  });
  const entries = [
    ...deadlines.map((record): AgendaEntry => ({
      type: 'deadline',
      record,
      id: record.id,
      date: record.dueDate,
      time: '',
    })),
    ...hearings.map((record): AgendaEntry => ({
      type: 'hearing',
      record,
      ...getTimedFields(record),
    })),
    ...appointments.map((record): AgendaEntry => ({
      type: 'appointment',
      record,
      ...getTimedFields(record),
    })),
  ].sort((first, second) =>
    (first.date + first.time).localeCompare(second.date + second.time),
  );

  return {
    pendingEntries: entries.filter(entry => isPending(entry, today)),
    pastEntries: entries.filter(entry => !isPending(entry, today)).reverse(),
  };
}
