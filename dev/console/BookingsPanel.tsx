import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {listDirectoryAppointments} from '../../src/api/generated/client';
import {
  listDirectoryAccounts,
  type DirectoryAccount,
} from '../directory/devRoutes';
import {BookingRow} from './BookingRow';
import type {PanelProps} from './consoleView';
import {QueryList, SelectField} from './controls';
import {fetchAllPages} from './fetchAllPages';

function ClientBookings({
  clients,
  view,
  updateView,
}: PanelProps & {
  clients: DirectoryAccount[];
}): ReactElement {
  const clientId = view.clientId ?? clients[0].directoryClientId;
  const query = useQuery({
    queryKey: ['appointments', clientId],
    queryFn: () =>
      fetchAllPages(({cursor}) =>
        listDirectoryAppointments({directoryClientId: clientId, cursor}),
      ),
  });
  const clientsWithProposal = clients.filter(client => client.hasProposal);

  return (
    <>
      <SelectField
        label="Client"
        value={clientId}
        onChange={event => updateView({clientId: event.target.value})}>
        {clients.map(({directoryClientId, fullName}) => (
          <option key={directoryClientId} value={directoryClientId}>
            {fullName}
          </option>
        ))}
      </SelectField>
      {clientsWithProposal.length > 0 && (
        <div className="inline">
          <p>A proposal is waiting for</p>
          {clientsWithProposal.map(({directoryClientId, fullName}) => (
            <button
              key={directoryClientId}
              className="choice"
              aria-pressed={directoryClientId === clientId}
              onClick={() => updateView({clientId: directoryClientId})}>
              {fullName}
            </button>
          ))}
        </div>
      )}
      <QueryList query={query} emptyText="This client has no bookings.">
        {appointments => (
          <ul className="rows">
            {appointments.map(appointment => (
              <BookingRow key={appointment.id} appointment={appointment} />
            ))}
          </ul>
        )}
      </QueryList>
    </>
  );
}

export function BookingsPanel(props: PanelProps): ReactElement {
  const query = useQuery({
    queryKey: ['clients'],
    queryFn: listDirectoryAccounts,
  });
  return (
    <QueryList query={query} emptyText="Nobody has booked yet.">
      {clients => <ClientBookings {...props} clients={clients} />}
    </QueryList>
  );
}
