import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LinkedAppointment} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import type {TagProps} from '../../components/Tag';
import {TaggedRow} from '../../components/TaggedRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useClockValue} from '../../hooks/useNow';
import {isOverdue} from '../../utils/appointmentTiming';
import {addMinutes} from '../../utils/dates';
import {capitalize} from '../../utils/text';

export function LinkedAppointmentRow({
  appointment,
}: {
  appointment: LinkedAppointment;
}): ReactNode {
  const {t} = useTranslation('agenda');
  const navigation = useNavigation();
  const {formatDateTime, formatShortDate, formatTime} = useDateFormatter();
  const tag = useStatusTag(appointment);
  const {id, mode, status, startsAt} = appointment;
  const isPending = status === 'pending';
  const dateTime = isPending
    ? formatDateTime(startsAt)
    : `${formatShortDate(startsAt)}, ${formatTime(startsAt)}`;

  return (
    <TaggedRow
      leading={
        <IconTile
          icon={mode === 'video' ? Video : CalendarCheck}
          tone={isPending ? 'primary' : 'neutral'}
        />
      }
      title={t(`appointment.${mode}`)}
      subtitle={capitalize(dateTime)}
      tag={tag}
      onPress={() =>
        navigation.navigate('AppointmentDetail', {appointmentId: id})
      }
    />
  );
}

function useStatusTag({
  status,
  startsAt,
  durationMinutes,
  cancellationType,
}: LinkedAppointment): TagProps | undefined {
  const {t} = useTranslation(['appointments', 'common']);
  const endsAt = addMinutes(startsAt, durationMinutes);
  const isPendingAndEnded = useClockValue(now =>
    isOverdue({status, startsAt, endsAt}, now),
  );

  if (cancellationType === 'no_show') {
    return {label: t('common:appointmentTags.noShow'), tone: 'danger'};
  }
  if (status !== 'pending') {
    return {
      label: t(`detail.status.${status}`),
      tone: status === 'completed' ? 'success' : 'neutral',
    };
  }
  return isPendingAndEnded
    ? {label: t('detail.status.overdue'), tone: 'warning'}
    : undefined;
}
