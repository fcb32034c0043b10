import type {QueryClient} from '@tanstack/react-query';
import {agendaQuery} from '../api/agendaQuery';
import type {
  AppointmentListItem,
  AppointmentMode,
  HearingItem,
} from '../api/generated/client';
import {upcomingAppointmentsQuery} from '../api/upcomingAppointmentsQuery';
import type {PushTarget} from '../types/push';

/** It has no client or case data, because reminders appear on the lock screen. */
export interface CalendarEvent extends Pick<
  PushTarget,
  'targetType' | 'targetId'
> {
  id: string;
  kind: AppointmentMode | 'hearing';
  startsAt: string;
}

function buildAppointmentEvent({
  id,
  mode,
  startsAt,
}: AppointmentListItem): CalendarEvent {
  return {id, kind: mode, startsAt, targetType: 'appointment', targetId: id};
}

function buildHearingEvent({id, caseId, startsAt}: HearingItem): CalendarEvent {
  return {id, kind: 'hearing', startsAt, targetType: 'case', targetId: caseId};
}

/** Returns null when nothing is cached, which differs from an empty calendar. */
export function getCachedEvents(
  queryClient: QueryClient,
): CalendarEvent[] | null {
  const appointments = queryClient.getQueryData(
    upcomingAppointmentsQuery.queryKey,
  );
  const hearings = queryClient.getQueryData(agendaQuery.queryKey)?.hearings;
  if (appointments === undefined && hearings === undefined) {
    return null;
  }
  return [
    ...(appointments ?? []).map(buildAppointmentEvent),
    ...(hearings ?? []).map(buildHearingEvent),
  ];
}
