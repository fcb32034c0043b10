import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useRecordNoShow} from '../../hooks/resources/appointmentMutations';
import type {AppointmentSheetProps} from './useAppointmentActions';
import {useAppointmentLabel} from './useAppointmentLabel';

export function NoShowSheet({
  appointment,
  ...sheetProps
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation('appointments');
  const {isOnline} = useConnectivity();
  const subtitle = useAppointmentLabel(appointment);
  const noShow = useRecordNoShow(appointment);

  function recordNoShow(): void {
    noShow.mutate(undefined, {
      onSuccess: () => {
        sheetProps.onClose();
        showToast(t('noShow.success'));
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('noShow.title')}
      subtitle={subtitle}
      message={t('noShow.message')}
      confirmLabel={t('noShow.confirm')}
      cancelLabel={t('cancel.keep')}
      isDestructive
      disabled={!isOnline}
      isLoading={noShow.isPending}
      error={noShow.error}
      onConfirm={recordNoShow}
      onHidden={noShow.reset}
    />
  );
}
