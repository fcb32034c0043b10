import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useWithdrawProposal} from '../../hooks/resources/appointmentMutations';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useSheet} from '../../hooks/useSheet';

/** The awaiting proposal, if any, and the action that withdraws it. */
export function ProposalBanner({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'proposal'});
  const {formatDateTimePhrase} = useDateFormatter();
  const {isOnline} = useConnectivity();
  const sheet = useSheet();
  const withdrawal = useWithdrawProposal(appointment);
  const {proposal} = appointment;

  function withdrawProposal(): void {
    withdrawal.mutate(undefined, {
      onSuccess: () => {
        sheet.close();
        showToast(t('withdrawn'));
      },
    });
  }

  return (
    <>
      {proposal && (
        <Banner
          tone="warning"
          icon={Hourglass}
          title={t('title')}
          message={t('message', {
            proposedTime: formatDateTimePhrase(proposal.proposedStartsAt),
            expiryTime: formatDateTimePhrase(proposal.expiresAt),
          })}
          action={{
            label: t('withdraw'),
            disabled: !isOnline,
            onPress: sheet.open,
          }}
        />
      )}
      <ConfirmSheet
        {...sheet.props}
        title={t('withdrawTitle')}
        message={t('withdrawMessage')}
        confirmLabel={t('withdrawConfirm')}
        cancelLabel={t('keep')}
        disabled={!isOnline}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdrawProposal}
        onHidden={withdrawal.reset}
      />
    </>
  );
}
