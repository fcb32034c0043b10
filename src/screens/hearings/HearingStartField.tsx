import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {ControlledFieldProps} from '../../types/form';
import {LocalStartInputs} from '../appointments/LocalStartInputs';

interface HearingStartFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  minimumDate?: string;
}

/** Edits a `LocalDateTime` without suggesting free slots, because the court chooses the time. */
export function HearingStartField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
}: HearingStartFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <LocalStartInputs
      start={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDate={minimumDate}
    />
  );
}
