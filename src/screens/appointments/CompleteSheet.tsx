import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SettlementStatus} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {BottomSheet} from '../../components/BottomSheet';
import {Button, type ButtonProps} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useCompleteAppointment} from '../../hooks/resources/appointmentMutations';
import {useBalance} from '../../hooks/resources/balances';
import {translateError} from '../../i18n/errorMessages';
import {formatCentavos} from '../../utils/money';
import {getRemainingCentavos} from '../payments/balanceStatus';
import type {AppointmentSheetProps} from './useAppointmentActions';
import {useAppointmentLabel} from './useAppointmentLabel';

/** Confirms a completion. While part of the fee is due, the same tap says whether it was paid. */
export function CompleteSheet({
  appointment,
  ...sheetProps
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'complete'});
  const {isOnline} = useConnectivity();
  const subtitle = useAppointmentLabel(appointment);
  const completion = useCompleteAppointment(appointment);
  const {data: balance} = useBalance({appointmentId: appointment.id});
  // Keeps the content unchanged while the sheet closes and the balance refetches.
  const [settledCentavos, setSettledCentavos] = useState<number>();
  const dueCentavos =
    settledCentavos ??
    (balance ? getRemainingCentavos(balance) : appointment.feeCentavos);

  function submitCompletion(status?: SettlementStatus): void {
    completion.mutate(
      {payment: status && {status}},
      {
        onSuccess: () => {
          setSettledCentavos(dueCentavos);
          sheetProps.onClose();
          showToast(t('success'));
        },
      },
    );
  }

  function getButtonProps(status?: SettlementStatus): ButtonProps {
    const isLoading =
      completion.isPending && completion.variables.payment?.status === status;
    return {
      label: t(status ?? 'confirm'),
      isLoading,
      disabled: !isOnline || (completion.isPending && !isLoading),
      onPress: () => submitCompletion(status),
    };
  }

  const buttons =
    dueCentavos > 0 ? (
      <>
        <Button icon={Banknote} {...getButtonProps('paid')} />
        <Button
          icon={Clock}
          variant="secondary"
          {...getButtonProps('unpaid')}
        />
      </>
    ) : (
      <Button {...getButtonProps()} />
    );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('title')}
      subtitle={subtitle}
      footer={buttons}
      onHidden={completion.reset}>
      <AppText color="textMuted">
        {dueCentavos > 0
          ? t('paymentQuestion', {amount: formatCentavos(dueCentavos)})
          : t('nothingDue')}
      </AppText>
      {completion.error && (
        <Banner tone="danger" message={translateError(completion.error)} />
      )}
    </BottomSheet>
  );
}
