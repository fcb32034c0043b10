import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useSheet} from '../../hooks/useSheet';
import {PickerField, type PickerFieldProps} from './PickerField';
import {SelectSheet, type SelectProps} from './SelectSheet';

export type SelectFieldProps<Value> = SelectProps<Value> &
  Omit<PickerFieldProps, 'valueLabel' | 'trailingIcon' | 'onPress'>;

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        valueLabel={selectedOption?.label}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
        {...fieldProps}
      />
      <SelectSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
