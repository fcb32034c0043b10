import type {Adapters} from '../adapters/types';
import {agendaQuery} from '../api/agendaQuery';
import {profileQuery} from '../api/profileQuery';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import {updateReminders} from '../reminders/updateReminders';
import {getServices} from '../services';
import {
  prefetchAppointments,
  prefetchAvailability,
  prefetchCases,
  prefetchIncome,
} from './prefetch';

/**
 * Prepares the phone to lose its signal: updates the reminders and caches what the lawyer is likely
 * to open. A failed step does not stop the others, and the next sync repeats it.
 */
export async function syncPractice(adapters: Adapters): Promise<void> {
  const {queryClient} = getServices(adapters);
  const profile = queryClient.getQueryData(profileQuery.queryKey);
  if (profile?.approvalStatus !== 'approved') {
    return updateReminders(adapters);
  }
  await Promise.allSettled([
    queryClient.query(upcomingAppointmentsQuery),
    queryClient.query(agendaQuery),
  ]);
  await Promise.allSettled([
    updateReminders(adapters),
    prefetchAppointments(queryClient),
    prefetchCases(queryClient),
    prefetchAvailability(queryClient, profile.timezone),
    prefetchIncome(queryClient),
  ]);
}
