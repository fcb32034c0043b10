import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppointmentStatus} from '../../api/generated/client';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useAppointmentSummary} from '../../hooks/resources/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {getLocalDate} from '../../utils/dates';
import {capitalize, joinDetails} from '../../utils/text';
import {TabHeader} from '../home/TabHeader';

interface AppointmentListHeaderProps {
  status: AppointmentStatus;
  onStatusChange: (status: AppointmentStatus) => void;
}

export function AppointmentListHeader({
  status,
  onStatusChange,
}: AppointmentListHeaderProps): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const subtitle = useDaySummary();
  const statusOptions = Object.values(AppointmentStatus).map(value => ({
    value,
    label: t(`list.segments.${value}`),
  }));

  return (
    <TabHeader
      title={t('list.title')}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Plus}
          variant="headerPrimary"
          label={t('create.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewAppointment')}
        />
      }>
      <SegmentedControl
        options={statusOptions}
        value={status}
        onChange={onStatusChange}
      />
      <TimeZoneNotice color="onHeader" />
    </TabHeader>
  );
}

function useDaySummary(): string {
  const {t} = useTranslation('appointments');
  const {today, timeZone, formatAtTime, formatCalendarDate} =
    useDateFormatter();
  const {data: summary} = useAppointmentSummary();
  const now = useNow();

  if (!summary || summary.todayCount === 0) {
    return capitalize(formatCalendarDate(today));
  }
  const {todayCount, nextStartsAt} = summary;
  const isNextLaterToday =
    nextStartsAt !== null &&
    Date.parse(nextStartsAt) > now &&
    getLocalDate(nextStartsAt, timeZone) === today;

  return joinDetails(
    t('list.todayCount', {count: todayCount}),
    isNextLaterToday && t('list.next', {atTime: formatAtTime(nextStartsAt)}),
  );
}
