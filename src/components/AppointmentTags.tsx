import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentListItem} from '../api/generated/client';
import {useDateFormatter} from '../hooks/useDateFormatter';
import {useClockValue} from '../hooks/useNow';
import {spacing} from '../theme';
import {getCountdownMinutes} from '../utils/appointmentTiming';
import {capitalize} from '../utils/text';
import {Tag, type TagProps} from './Tag';

interface AppointmentTagsProps {
  appointment: AppointmentListItem;
  isDateShown: boolean;
}

export function AppointmentTags({
  appointment,
  isDateShown,
}: AppointmentTagsProps): ReactNode {
  const {t} = useTranslation('common', {keyPrefix: 'appointmentTags'});
  const {formatRelativeDay} = useDateFormatter();
  const countdownMinutes = useClockValue(now =>
    getCountdownMinutes(appointment, now),
  );
  const {startsAt, proposal, canceledBy, cancellationType} = appointment;

  const tags: TagProps[] = [];
  if (isDateShown) {
    tags.push({
      label: capitalize(formatRelativeDay(startsAt)),
      tone: 'neutral',
    });
  }
  if (countdownMinutes === 0) {
    tags.push({label: t('inProgress'), tone: 'success', icon: Clock});
  } else if (countdownMinutes !== null) {
    tags.push({label: t('startsIn', {count: countdownMinutes}), icon: Clock});
  }
  if (proposal) {
    tags.push({label: t('awaitingClient'), tone: 'warning', icon: Hourglass});
  }
  if (cancellationType === 'no_show') {
    tags.push({label: t('noShow'), tone: 'danger'});
  } else if (canceledBy) {
    tags.push({label: t(`canceledBy.${canceledBy}`), tone: 'neutral'});
  }

  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6},
});
