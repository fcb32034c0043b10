import {useEffect, useEffectEvent} from 'react';
import type {
  DateTimeDialogProps,
  DateTimePicker,
} from '../../src/adapters/types';

export interface FakeDateTimePicker extends DateTimePicker {
  /** The next dialog confirms `value`. A dialog with no queued value is dismissed. */
  enqueueValue(value: string): void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const queuedValues: string[] = [];

  function Dialog({
    isVisible,
    onConfirm,
    onDismiss,
  }: DateTimeDialogProps): null {
    const closeDialog = useEffectEvent(() => {
      const value = queuedValues.shift();
      if (value === undefined) {
        onDismiss();
      } else {
        onConfirm(value);
      }
    });
    useEffect(() => {
      if (isVisible) {
        closeDialog();
      }
    }, [isVisible]);
    return null;
  }

  return {
    Dialog,
    enqueueValue: value => {
      queuedValues.push(value);
    },
  };
}
