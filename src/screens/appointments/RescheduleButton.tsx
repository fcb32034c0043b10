import {useNavigation} from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {Button, type ButtonProps} from '../../components/Button';
import {useConnectivity} from '../../context/ConnectivityContext';

interface RescheduleButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  appointment: AppointmentListItem;
}

export function RescheduleButton({
  appointment,
  ...buttonProps
}: RescheduleButtonProps): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  // Only the directory can deliver a proposal and its answer.
  const canAnswerProposal = appointment.client.isFromDirectory;

  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon={CalendarSync}
      label={t(canAnswerProposal ? 'proposal.action' : 'move.action')}
      disabled={!isOnline || appointment.proposal !== null}
      onPress={() =>
        navigation.navigate(
          canAnswerProposal ? 'ProposeReschedule' : 'MoveAppointment',
          {appointmentId: appointment.id},
        )
      }
    />
  );
}
