import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useConnectivity} from '../../context/ConnectivityContext';
import {
  PendingAppointmentFooter,
  type AppointmentFooterProps,
} from './PendingAppointmentFooter';

export function AppointmentDetailFooter({
  appointment,
  onAction,
}: AppointmentFooterProps): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {status, client, caseId} = appointment;

  if (status === 'pending') {
    return (
      <PendingAppointmentFooter appointment={appointment} onAction={onAction} />
    );
  }
  return (
    <Button
      icon={CalendarPlus}
      label={t(
        status === 'completed' ? 'detail.bookFollowUp' : 'detail.bookAgain',
      )}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('NewAppointment', {
          clientId: client.id,
          caseId: caseId ?? undefined,
        })
      }
    />
  );
}
