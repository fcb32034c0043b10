import type {ReactNode} from 'react';
import type {SheetProps} from '../../components/BottomSheet';
import {CancelSheet} from './CancelSheet';
import {CompleteSheet} from './CompleteSheet';
import {NoShowSheet} from './NoShowSheet';
import type {ActionSelection} from './useAppointmentActions';

const sheetsByAction = {
  complete: CompleteSheet,
  cancel: CancelSheet,
  noShow: NoShowSheet,
};

export function AppointmentActionSheet({
  action,
  ...sheetProps
}: ActionSelection & SheetProps): ReactNode {
  const Sheet = sheetsByAction[action];
  return <Sheet key={sheetProps.appointment.id} {...sheetProps} />;
}
