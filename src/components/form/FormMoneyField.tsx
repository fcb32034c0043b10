import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {CURRENCY_CODE, formatCentavos, parseFeeInput} from '../../utils/money';
import type {FormTextFieldProps} from './FormTextField';
import {TextField} from './TextField';

/** Holds the amount as text and formats it on blur. Validate it with `createMoneySchema`. */
export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});

  function formatAmount(): void {
    const centavos = parseFeeInput(value);
    if (centavos !== null) {
      onChange(formatCentavos(centavos));
    }
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={formatAmount}
      inputMode="decimal"
      selectTextOnFocus
      suffix={CURRENCY_CODE}
      {...fieldProps}
    />
  );
}
