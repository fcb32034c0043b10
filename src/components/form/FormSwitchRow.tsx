import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from '../../types/form';
import {SwitchRow, type SwitchRowProps} from '../SwitchRow';

type FormSwitchRowProps<
  Values extends FieldValues,
  Output,
> = ControlledFieldProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onValueChange'>;

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>): ReactNode {
  const {field} = useController({control, name});
  return (
    <SwitchRow
      value={field.value}
      onValueChange={field.onChange}
      {...rowProps}
    />
  );
}
