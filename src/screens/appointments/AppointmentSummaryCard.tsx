import Calendar from 'lucide-react-native/icons/calendar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';

/** The client and current time of the appointment that a form is about to reschedule. */
export function AppointmentSummaryCard({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('appointments');
  const {formatRelativeDay, formatTimeRange} = useDateFormatter();
  const {client, startsAt, endsAt} = appointment;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={client.fullName}
        subtitle={t('move.currentTime', {
          day: formatRelativeDay(startsAt),
          timeRange: formatTimeRange(startsAt, endsAt),
        })}
      />
    </ListGroup>
  );
}
