import {groupIntoSections, type Section} from '../../utils/arrays';
import type {AgendaEntry} from './agendaEntries';

export const OVERDUE_SECTION_KEY = 'overdue';

/** Its `key` is a local date, or `OVERDUE_SECTION_KEY`. */
export type AgendaSection = Section<AgendaEntry>;

/** Groups sorted `entries` by day. Those before `today` share the first section. */
export function buildAgendaSections(
  entries: AgendaEntry[],
  today: string,
): AgendaSection[] {
  return groupIntoSections(entries, ({date}) =>
    date < today ? OVERDUE_SECTION_KEY : date,
  );
}
