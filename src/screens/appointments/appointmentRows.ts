import type {AppointmentListItem} from '../../api/generated/client';
import {isOverdue} from '../../utils/appointmentTiming';
import {groupIntoSections} from '../../utils/arrays';
import {getLocalDate} from '../../utils/dates';

export const OVERDUE_SECTION_ID = 'overdue';

/** A heading's `id` is its local date, or `OVERDUE_SECTION_ID`. */
export type AppointmentListRow =
  | {type: 'heading'; id: string}
  | {
      type: 'appointment';
      id: string;
      sectionId: string;
      appointment: AppointmentListItem;
    };

/** Inserts a heading before each section of `appointments`, which are sorted by start time. */
export function buildAppointmentRows(
  appointments: AppointmentListItem[],
  now: number,
  timeZone: string,
): AppointmentListRow[] {
  const sections = groupIntoSections(appointments, appointment =>
    isOverdue(appointment, now)
      ? OVERDUE_SECTION_ID
      : getLocalDate(appointment.startsAt, timeZone),
  );

  return sections.flatMap(({key: sectionId, data}): AppointmentListRow[] => [
    {type: 'heading', id: sectionId},
    ...data.map((appointment): AppointmentListRow => ({
      type: 'appointment',
      id: appointment.id,
      sectionId,
      appointment,
    })),
  ]);
}
