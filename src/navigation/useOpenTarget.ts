import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {useMarkNotificationRead} from '../hooks/resources/notifications';
import type {PushTarget} from '../types/push';
import {navigationRef} from './navigationRef';

function navigateToTarget({targetType, targetId}: PushTarget): void {
  if (targetType === 'profile' || targetId === null) {
    navigationRef.dispatch(StackActions.popTo('Home', {screen: 'Profile'}));
    return;
  }
  const [name, params] =
    targetType === 'appointment'
      ? ['AppointmentDetail', {appointmentId: targetId}]
      : ['CaseDetail', {caseId: targetId}];

  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen =
    currentRoute?.name === name &&
    Object.values(currentRoute.params ?? {}).includes(targetId);
  if (!isAlreadyOpen) {
    // `navigate` would reuse another record's open screen, and lose what was typed there.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Returns a function that opens a target's screen and marks its notification as read. */
export function useOpenTarget(): (target: PushTarget) => void {
  // Offline, the record still opens and the notification stays unread.
  const {mutate: markRead} = useMarkNotificationRead({isErrorInline: true});

  return useCallback(
    target => {
      navigateToTarget(target);
      if (target.notificationId !== null) {
        markRead(target.notificationId);
      }
    },
    [markRead],
  );
}
