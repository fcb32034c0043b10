import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HearingItem} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {ParentCaseRow} from '../agenda/ParentCaseRow';

export function HearingSummary({hearing}: {hearing: HearingItem}): ReactNode {
  const {t} = useTranslation('hearings', {keyPrefix: 'detail'});
  const {formatDateTime} = useDateFormatter();
  const {location, adjournedFrom} = hearing;

  return (
    <ListGroup>
      <ParentCaseRow record={hearing} />
      {location ? (
        <ListRow
          leading={<IconTile icon={Landmark} />}
          title={location}
          subtitle={t('location')}
        />
      ) : null}
      {adjournedFrom ? (
        <ListRow
          leading={<IconTile icon={CalendarClock} tone="neutral" />}
          title={t('adjourned')}
          subtitle={t('previousTime', {
            dateTime: formatDateTime(adjournedFrom),
          })}
        />
      ) : null}
    </ListGroup>
  );
}
