import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentCard} from '../../components/AppointmentCard';
import {Banner} from '../../components/Banner';
import {IconLabel} from '../../components/IconLabel';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useUnresolvedConflicts} from '../../hooks/useUnresolvedConflicts';
import {getLocalDate} from '../../utils/dates';

/** The appointments that prevent a block, by day. Each one opens its detail. */
export function BlockConflicts({
  conflicts,
}: {
  conflicts: AppointmentListItem[];
}): ReactNode {
  const {t} = useTranslation('blocks');
  const navigation = useNavigation();
  const {timeZone, formatDayHeading} = useDateFormatter();
  const appointments = useUnresolvedConflicts(conflicts);
  const dates = appointments.map(({startsAt}) =>
    getLocalDate(startsAt, timeZone),
  );

  if (appointments.length === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        message={t('conflicts.resolved')}
      />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        title={t('conflicts.title', {count: appointments.length})}
        message={t('conflicts.message', {count: appointments.length})}
      />
      {appointments.some(({proposal}) => proposal) && (
        <IconLabel icon={Hourglass} label={t('conflicts.proposalHint')} />
      )}
      {appointments.map((appointment, index) => (
        <Fragment key={appointment.id}>
          {dates[index] !== dates[index - 1] && (
            <SectionHeader {...formatDayHeading(dates[index])} />
          )}
          <AppointmentCard
            appointment={appointment}
            onPress={() =>
              navigation.navigate('AppointmentDetail', {
                appointmentId: appointment.id,
              })
            }
          />
        </Fragment>
      ))}
    </>
  );
}
