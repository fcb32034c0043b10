import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from '../../types/form';
import {DateTimeField, type DateTimeFieldProps} from './DateTimeField';

type FormDateTimeFieldProps<
  Values extends FieldValues,
  Output,
> = ControlledFieldProps<Values, Output> &
  Omit<DateTimeFieldProps, 'value' | 'error' | 'onChange'>;

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <DateTimeField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}
