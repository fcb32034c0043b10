import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import type {SheetProps} from '../../components/BottomSheet';
import {showToast} from '../../components/showToast';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useSheet} from '../../hooks/useSheet';
import {hasStarted} from '../../utils/appointmentTiming';

/** The actions that put a pending appointment in a final state. Each has a sheet. */
type AppointmentAction = 'complete' | 'cancel' | 'noShow';

export type StartAppointmentAction = (
  action: AppointmentAction,
  appointment: AppointmentListItem,
) => void;

export interface AppointmentSheetProps extends SheetProps {
  appointment: AppointmentListItem;
}

export interface ActionSelection {
  action: AppointmentAction;
  appointment: AppointmentListItem;
}

interface AppointmentActions {
  startAction: StartAppointmentAction;
  /** Props for `AppointmentActionSheet`, undefined before the first action. */
  sheetProps: (ActionSelection & SheetProps) | undefined;
}

/** The open sheet follows `appointments`, so a retry after a 409 sends the current version. */
export function useAppointmentActions(
  appointments: AppointmentListItem[],
): AppointmentActions {
  const {t} = useTranslation('appointments');
  const {formatDateTimePhrase} = useDateFormatter();
  const {open: openSheet, props: visibilityProps} = useSheet();
  const [selection, setSelection] = useState<ActionSelection>();

  const startAction = useCallback<StartAppointmentAction>(
    (action, appointment) => {
      if (action === 'complete' && !hasStarted(appointment, Date.now())) {
        const dateTime = formatDateTimePhrase(appointment.startsAt);
        showToast(t('complete.notStarted', {dateTime}), 'info');
        return;
      }
      setSelection({action, appointment});
      openSheet();
    },
    [formatDateTimePhrase, openSheet, t],
  );

  return {
    startAction,
    sheetProps: selection && {
      ...visibilityProps,
      action: selection.action,
      appointment:
        appointments.find(({id}) => id === selection.appointment.id) ??
        selection.appointment,
    },
  };
}
