import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import type {DateTimeDialogProps} from '../../adapters/types';
import {useAdapters} from '../../context/AdaptersContext';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useSheet} from '../../hooks/useSheet';
import {useWindowSize} from '../../hooks/useWindowSize';
import {PickerField, type PickerFieldProps} from './PickerField';

export interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'valueLabel' | 'onPress'>,
    Pick<
      DateTimeDialogProps,
      'mode' | 'minimumDate' | 'maximumDate' | 'minuteInterval'
    > {
  /** `YYYY-MM-DD` or `HH:mm` in the lawyer's zone. An empty string shows the placeholder. */
  value: string;
  onChange: (value: string) => void;
}

const INITIAL_TIME = '09:00';

/** A field that opens the system's date or time picker. A narrow window omits its icon. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  minuteInterval,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const {dateTimePicker} = useAdapters();
  const {formatShortDate, today} = useDateFormatter();
  const dialog = useSheet();
  const {isNarrow} = useWindowSize();
  const isDate = mode === 'date';
  const icon = isDate ? Calendar : Clock;
  const valueLabel = isDate && value ? formatShortDate(value) : value;

  return (
    <>
      <PickerField
        icon={isNarrow ? undefined : icon}
        valueLabel={valueLabel || undefined}
        onPress={dialog.open}
        {...fieldProps}
      />
      <dateTimePicker.Dialog
        isVisible={dialog.props.isVisible}
        mode={mode}
        title={fieldProps.label}
        value={value || (isDate ? today : INITIAL_TIME)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        minuteInterval={minuteInterval}
        onDismiss={dialog.close}
        onConfirm={pickedValue => {
          dialog.close();
          onChange(pickedValue);
        }}
      />
    </>
  );
}
