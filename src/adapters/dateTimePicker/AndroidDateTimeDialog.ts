import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimeDialogProps} from '../types';
import {fromPickerValue, toPickerOptions} from './pickerValue';

// The library's component reopens the dialog on every render, which resets the selection.
export function AndroidDateTimeDialog(props: DateTimeDialogProps): null {
  const {isVisible, mode, onConfirm, onDismiss} = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      is24Hour: true,
      onValueChange: (_event, instant) =>
        onConfirm(fromPickerValue(mode, instant)),
      onDismiss,
    }),
  );

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [isVisible, mode]);

  return null;
}
