import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SessionItem} from '../../api/generated/client';
import type {SheetProps} from '../../components/BottomSheet';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useRevokeSession} from '../../hooks/resources/sessions';

interface RevokeSessionSheetProps extends SheetProps {
  session: SessionItem;
}

export function RevokeSessionSheet({
  session,
  ...sheetProps
}: RevokeSessionSheetProps): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'sessions'});
  const {isOnline} = useConnectivity();
  const revocation = useRevokeSession();

  function confirmRevocation(): void {
    revocation.mutate(session.id, {
      onSuccess: () => {
        sheetProps.onClose();
        showToast(t('revoked'));
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('confirmTitle')}
      subtitle={session.deviceName ?? t('unknownDevice')}
      message={t('confirmMessage')}
      confirmLabel={t('confirm')}
      isDestructive
      isLoading={revocation.isPending}
      disabled={!isOnline}
      error={revocation.error}
      onConfirm={confirmRevocation}
      onHidden={revocation.reset}
    />
  );
}
