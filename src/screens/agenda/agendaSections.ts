import type {AgendaEntry} from './agendaEntries';

export const OVERDUE_SECTION_KEY = 'overdue';

export interface AgendaSection {
  /** A local date, or `OVERDUE_SECTION_KEY`. */
  key: string;
  data: AgendaEntry[];
}

/** Groups sorted `entries` by day. Those before `today` share the first section. */
export function buildAgendaSections(
  entries: AgendaEntry[],
  today: string,
): AgendaSection[] {
  const sections: AgendaSection[] = [];
  for (const entry of entries) {
    const key = entry.date < today ? OVERDUE_SECTION_KEY : entry.date;
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.data.push(entry);
    } else {
      sections.push({key, data: [entry]});
    }
  }
  return sections;
}
