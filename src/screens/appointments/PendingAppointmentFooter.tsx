import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentListItem} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {hasStarted} from '../../utils/appointmentTiming';
import {RescheduleButton} from './RescheduleButton';
import type {StartAppointmentAction} from './useAppointmentActions';

export interface AppointmentFooterProps {
  appointment: AppointmentListItem;
  onAction: StartAppointmentAction;
}

export function PendingAppointmentFooter({
  appointment,
  onAction,
}: AppointmentFooterProps): ReactNode {
  const {t} = useTranslation('appointments');
  const {isOnline} = useConnectivity();
  const now = useNow();

  return (
    <>
      <View style={styles.row}>
        {hasStarted(appointment, now) ? (
          <Button
            variant="secondary"
            icon={UserX}
            label={t('noShow.action')}
            disabled={!isOnline}
            onPress={() => onAction('noShow', appointment)}
            style={styles.button}
          />
        ) : (
          <RescheduleButton appointment={appointment} style={styles.button} />
        )}
        <Button
          variant="dangerSoft"
          icon={X}
          label={t('cancel.action')}
          disabled={!isOnline}
          onPress={() => onAction('cancel', appointment)}
          style={styles.button}
        />
      </View>
      <Button
        icon={Check}
        label={t('complete.action')}
        disabled={!isOnline}
        onPress={() => onAction('complete', appointment)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
