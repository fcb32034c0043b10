import {queryOptions} from '@tanstack/react-query';
import {listAppointments, type AppointmentListItem} from './generated/client';

/** Enough to fill the OS's limit on scheduled notifications. */
const MAX_UPCOMING_COUNT = 64;

async function listUpcomingAppointments(
  signal: AbortSignal,
): Promise<AppointmentListItem[]> {
  const appointments: AppointmentListItem[] = [];
  let cursor: string | null = null;
  // Overdue appointments come first in the list and can fill whole pages.
  do {
    const page = await listAppointments(
      {status: 'pending', limit: 100, cursor},
      {signal},
    );
    appointments.push(
      ...page.items.filter(({endsAt}) => Date.parse(endsAt) > Date.now()),
    );
    cursor = page.nextCursor;
  } while (cursor !== null && appointments.length < MAX_UPCOMING_COUNT);
  return appointments.slice(0, MAX_UPCOMING_COUNT);
}

/** The pending appointments that have not ended, soonest first. Reminders and prefetching read it. */
export const upcomingAppointmentsQuery = queryOptions({
  queryKey: ['appointments', 'upcoming'],
  queryFn: ({signal}) => listUpcomingAppointments(signal),
});
