import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PaymentMethod} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Columns} from '../../components/Columns';
import {Field} from '../../components/form/Field';
import {FormDateTimeField} from '../../components/form/FormDateTimeField';
import {FormMoneyField} from '../../components/form/FormMoneyField';
import {FormTextField} from '../../components/form/FormTextField';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import type {PaymentForm} from './paymentSchema';

export function PaymentFields({
  control,
}: Pick<PaymentForm, 'control'>): ReactNode {
  const {t} = useTranslation('payments');
  const {today} = useDateFormatter();
  const {field: methodField, fieldState} = useController({
    control,
    name: 'method',
  });

  return (
    <Card>
      <Columns gap={spacing.md}>
        <FormMoneyField
          control={control}
          name="amountCentavos"
          label={t('form.amount')}
          placeholder="$0.00"
          returnKeyType="done"
        />
        <FormDateTimeField
          control={control}
          name="paidOn"
          mode="date"
          maximumDate={today}
          label={t('form.paidOn')}
        />
      </Columns>
      <Field label={t('form.method')} error={fieldState.error?.message}>
        <ChipGroup label={t('form.method')}>
          {Object.values(PaymentMethod).map(method => (
            <Chip
              key={method}
              label={t(`methods.${method}`)}
              isSelected={method === methodField.value}
              onPress={() => methodField.onChange(method)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="reference"
        label={t('form.reference')}
        placeholder={t('form.referencePlaceholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}
