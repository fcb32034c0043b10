import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentItem} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDeletePayment} from '../../hooks/payments';
import {useSheet} from '../../hooks/useSheet';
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
  const {t} = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const sheet = useSheet();
  const deletion = useDeletePayment();

  function removePayment(): void {
    deletion.mutate(payment.id, {
      onSuccess: () => {
        onRemoved();
        sheet.close();
      },
    });
  }

  function handleHidden(): void {
    if (deletion.isSuccess) {
      showToast(t('remove.removed'));
      navigation.goBack();
    } else {
      deletion.reset();
    }
  }

  return (
    <>
      <Button
        variant="dangerSoft"
        icon={Trash2}
        label={t('remove.action')}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        // The sheet stays until the request has ended, so that `handleHidden` knows the outcome.
        isVisible={sheet.props.isVisible || deletion.isPending}
        onClose={sheet.close}
        title={t('remove.title')}
        message={t('remove.message', {
          amount: formatCentavos(payment.amountCentavos),
        })}
        confirmLabel={t('remove.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        disabled={!isOnline}
        error={deletion.error}
        onConfirm={removePayment}
        onHidden={handleHidden}
      />
    </>
  );
}
