import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentItem} from '../../api/generated/client';
import {RemoveButton} from '../../components/RemoveButton';
import {useDeletePayment} from '../../hooks/resources/payments';
import {formatCentavos} from '../../utils/money';

interface RemovePaymentButtonProps {
  payment: PaymentItem;
  /** Runs when the server confirms. The screen closes after the sheet has. */
  onRemoved: () => void;
}

export function RemovePaymentButton({
  payment,
  onRemoved,
}: RemovePaymentButtonProps): ReactNode {
  const {t} = useTranslation('payments', {keyPrefix: 'remove'});
  const deletion = useDeletePayment();

  return (
    <RemoveButton
      recordId={payment.id}
      deletion={deletion}
      label={t('action')}
      title={t('title')}
      message={t('message', {amount: formatCentavos(payment.amountCentavos)})}
      confirmLabel={t('confirm')}
      successMessage={t('removed')}
      onRemoved={onRemoved}
    />
  );
}
