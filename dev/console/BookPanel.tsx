import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {
  bookAppointment,
  listDirectoryLawyers,
  type AppointmentMode,
  type PublicLawyer,
} from '../../src/api/generated/client';
import testLogins from '../test-logins.json';
import type {PanelProps} from './consoleView';
import {ActionForm, InputField, QueryList, SelectField} from './controls';
import {fetchAllPages} from './fetchAllPages';
import {MODE_LABELS} from './labels';
import {SlotPicker} from './SlotPicker';

function submitBooking(fields: Record<string, string>): Promise<unknown> {
  const {lawyerId, startsAt, mode, clientNote, fullName, email, phone} = fields;
  return bookAppointment({
    lawyerId,
    startsAt,
    mode: mode as AppointmentMode,
    clientNote,
    // Booking again under the same name books as the same client.
    client: {directoryClientId: `console:${fullName}`, fullName, email, phone},
  });
}

function BookingForm({
  lawyers,
  view,
  updateView,
}: PanelProps & {lawyers: PublicLawyer[]}): ReactElement {
  const lawyer =
    lawyers.find(({id}) => id === view.lawyerId) ??
    lawyers.find(({fullName}) => fullName === testLogins[0].fullName) ??
    lawyers[0];

  return (
    <ActionForm
      layout="stack"
      onSubmit={submitBooking}
      successText="Booked. The lawyer has been notified.">
      <div className="columns">
        <SelectField
          label="Lawyer"
          name="lawyerId"
          value={lawyer.id}
          onChange={event => updateView({lawyerId: event.target.value})}>
          {lawyers.map(({id, fullName, city}) => (
            <option key={id} value={id}>
              {fullName} · {city}
            </option>
          ))}
        </SelectField>
        <SelectField label="Mode" name="mode">
          {Object.entries(MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </SelectField>
      </div>
      <SlotPicker lawyer={lawyer} />
      <div className="columns">
        <InputField
          required
          label="Client name"
          name="fullName"
          defaultValue="Valeria Quintana Ríos"
        />
        <InputField
          label="Client email"
          name="email"
          defaultValue="valeria.quintana@example.com"
        />
        <InputField
          label="Client phone"
          name="phone"
          defaultValue="55 5555 0199"
        />
      </div>
      <InputField
        label="Note to the lawyer"
        name="clientNote"
        defaultValue="Mi arrendador no me devuelve el depósito."
      />
      <div>
        <button className="primary">Book appointment</button>
      </div>
    </ActionForm>
  );
}

export function BookPanel(props: PanelProps): ReactElement {
  const query = useQuery({
    queryKey: ['listedLawyers'],
    queryFn: () => fetchAllPages(listDirectoryLawyers),
  });
  return (
    <QueryList
      query={query}
      emptyText="The directory lists nobody. Approve someone under Lawyers.">
      {lawyers => <BookingForm {...props} lawyers={lawyers} />}
    </QueryList>
  );
}
