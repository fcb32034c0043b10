import {useMemo} from 'react';
import type {Agenda} from '../../api/generated/client';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {buildAgendaEntries, type AgendaEntry} from './agendaEntries';

/** Filters by the phone's clock, so that a cached agenda rolls over at midnight while offline. */
export function usePendingEntries(agenda: Agenda | undefined): AgendaEntry[] {
  const {today, timeZone} = useDateFormatter();
  return useMemo(
    () => buildAgendaEntries(agenda ?? {}, {today, timeZone}).pendingEntries,
    [agenda, today, timeZone],
  );
}
