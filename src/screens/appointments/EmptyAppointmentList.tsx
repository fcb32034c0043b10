import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentStatus} from '../../api/generated/client';
import {EmptyState} from '../../components/EmptyState';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSchedule} from '../../hooks/resources/schedule';

export function EmptyAppointmentList({
  status,
}: {
  status: AppointmentStatus;
}): ReactNode {
  const {t} = useTranslation('appointments');

  if (status === 'pending') {
    return <EmptyPendingList />;
  }
  return (
    <EmptyState
      icon={status === 'completed' ? CircleCheck : CalendarX}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}

function EmptyPendingList(): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const hasNoHours = useSchedule().data?.rules.length === 0;

  const setHoursAction = {
    label: t('empty.setHours'),
    onPress: () => navigation.navigate('ScheduleSettings'),
  };
  const bookAction = {
    label: t('create.submit'),
    onPress: () => navigation.navigate('NewAppointment'),
  };

  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('empty.pending.title')}
      message={t(hasNoHours ? 'empty.noHoursMessage' : 'empty.pending.message')}
      action={{
        ...(hasNoHours ? setHoursAction : bookAction),
        disabled: !isOnline,
      }}
    />
  );
}
