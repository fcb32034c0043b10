import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from '../../types/form';
import {TextField, type TextFieldProps} from './TextField';

export type FormTextFieldProps<
  Values extends FieldValues,
  Output,
> = ControlledFieldProps<Values, Output> &
  Omit<TextFieldProps, 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'>;

/** Use `form.setFocus(name)` to move the focus here from the previous field's return key. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
