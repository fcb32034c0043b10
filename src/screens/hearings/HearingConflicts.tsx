import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentLink} from '../../components/AppointmentLink';
import {Banner} from '../../components/Banner';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {hasStarted} from '../../utils/appointmentTiming';
import {RescheduleButton} from '../appointments/RescheduleButton';

/** The appointments that a hearing overlaps, each with its way to be rescheduled. */
export function HearingConflicts({
  conflicts,
}: {
  conflicts: AppointmentListItem[];
}): ReactNode {
  const {t} = useTranslation('hearings', {keyPrefix: 'conflicts'});
  const now = useNow();
  const count = conflicts.length;

  if (count === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        title={t('title', {count})}
        message={t('message', {count})}
      />
      {conflicts.map(appointment => (
        <View key={appointment.id} style={styles.conflict}>
          <AppointmentLink appointment={appointment} />
          {appointment.proposal === null && !hasStarted(appointment, now) && (
            <RescheduleButton appointment={appointment} size="compact" />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  conflict: {gap: spacing.sm, marginBottom: spacing.xs},
});
