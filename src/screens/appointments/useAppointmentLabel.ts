import type {AppointmentListItem} from '../../api/generated/client';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {joinDetails} from '../../utils/text';

/** Names an appointment in a sheet's subtitle: "Jorge Ibáñez · hoy a las 12:00". */
export function useAppointmentLabel({
  client,
  startsAt,
}: AppointmentListItem): string {
  const {formatDateTimePhrase} = useDateFormatter();
  return joinDetails(client.fullName, formatDateTimePhrase(startsAt));
}
