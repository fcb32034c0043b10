import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentItem} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {showToast} from '../../components/showToast';
import {usePayment, useUpdatePayment} from '../../hooks/resources/payments';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {formatCentavos} from '../../utils/money';
import {PaymentFields} from './PaymentFields';
import {paymentSchema} from './paymentSchema';
import {RemovePaymentButton} from './RemovePaymentButton';

interface EditPaymentFormProps {
  payment: PaymentItem;
  onRemoved: () => void;
}

export function EditPaymentScreen({
  route,
}: AppScreenProps<'EditPayment'>): ReactNode {
  const {t} = useTranslation('payments');
  const query = usePayment(route.params.paymentId);
  const [isRemoved, setIsRemoved] = useState(false);

  return (
    <QueryScreen
      title={t('edit.title')}
      query={query}
      isBeingRemoved={isRemoved}
      skeleton={<FormSkeleton fieldCounts={[3]} />}
      errorTitle={t('edit.errorTitle')}>
      {payment => (
        <EditPaymentForm
          payment={payment}
          onRemoved={() => setIsRemoved(true)}
        />
      )}
    </QueryScreen>
  );
}

function EditPaymentForm({
  payment,
  onRemoved,
}: EditPaymentFormProps): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: paymentSchema,
    version: payment.version,
    values: {
      ...payment,
      amountCentavos: formatCentavos(payment.amountCentavos),
      method: payment.method ?? undefined,
      reference: payment.reference ?? '',
    },
    onSubmit: useUpdatePayment(payment.id).mutateAsync,
    onSuccess: () => {
      showToast(t('edit.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('edit.title')}
      form={form}
      submitLabel={t('common:actions.saveChanges')}>
      <PaymentFields control={form.control} />
      <RemovePaymentButton
        payment={payment}
        onRemoved={() => {
          form.reset();
          onRemoved();
        }}
      />
    </FormScreen>
  );
}
