import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useCompleteAppointment} from '../../hooks/appointmentMutations';
import {formatCentavos} from '../../utils/money';
import type {AppointmentSheetProps} from './useAppointmentActions';
import {useAppointmentLabel} from './useAppointmentLabel';

export function CompleteSheet({
  appointment,
  ...sheetProps
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'complete'});
  const {isOnline} = useConnectivity();
  const subtitle = useAppointmentLabel(appointment);
  const completion = useCompleteAppointment(appointment);

  function submitCompletion(): void {
    completion.mutate(
      {},
      {
        onSuccess: () => {
          sheetProps.onClose();
          showToast(t('success'));
        },
      },
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      subtitle={subtitle}
      message={t('message', {fee: formatCentavos(appointment.feeCentavos)})}
      confirmLabel={t('confirm')}
      disabled={!isOnline}
      isLoading={completion.isPending}
      error={completion.error}
      onConfirm={submitCompletion}
      onHidden={completion.reset}
    />
  );
}
