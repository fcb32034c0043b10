import type {ReactNode} from 'react';
import {ListGroup} from '../../components/ListGroup';
import type {AgendaEntry} from './agendaEntries';
import {AgendaEntryRow} from './AgendaEntryRow';

export function AgendaEntryGroup({
  entries,
}: {
  entries: AgendaEntry[];
}): ReactNode {
  return (
    <ListGroup>
      {entries.map(entry => (
        <AgendaEntryRow key={entry.id} entry={entry} />
      ))}
    </ListGroup>
  );
}
