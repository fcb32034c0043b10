import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from '../../types/form';
import {SelectField, type SelectFieldProps} from './SelectField';

type FormSelectFieldProps<
  Values extends FieldValues,
  Output,
> = ControlledFieldProps<Values, Output> &
  Omit<
    SelectFieldProps<string | number | null>,
    'value' | 'error' | 'onChange'
  >;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}
