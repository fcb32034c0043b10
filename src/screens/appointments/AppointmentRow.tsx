import {useNavigation} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentCard} from '../../components/AppointmentCard';
import {SwipeRow} from '../../components/SwipeRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import type {StartAppointmentAction} from './useAppointmentActions';

interface AppointmentRowProps {
  appointment: AppointmentListItem;
  isDateShown: boolean;
  onAction: StartAppointmentAction;
}

function AppointmentRowContent({
  appointment,
  isDateShown,
  onAction,
}: AppointmentRowProps): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();

  function openDetail(): void {
    navigation.navigate('AppointmentDetail', {appointmentId: appointment.id});
  }

  if (appointment.status !== 'pending') {
    return <AppointmentCard appointment={appointment} onPress={openDetail} />;
  }
  return (
    <SwipeRow
      testID={`appointment-${appointment.id}`}
      onPress={openDetail}
      isSwipeDisabled={!isOnline}
      leadingAction={{
        label: t('complete.swipeAction'),
        icon: Check,
        color: 'success',
        onPress: () => onAction('complete', appointment),
      }}
      trailingAction={{
        label: t('cancel.swipeAction'),
        icon: X,
        color: 'danger',
        onPress: () => onAction('cancel', appointment),
      }}>
      <AppointmentCard appointment={appointment} isDateShown={isDateShown} />
    </SwipeRow>
  );
}

// React Query shares structure by array index, so an insertion gives every later row a new object.
function arePropsEqual(
  previous: AppointmentRowProps,
  next: AppointmentRowProps,
): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const AppointmentRow = memo(AppointmentRowContent, arePropsEqual);
