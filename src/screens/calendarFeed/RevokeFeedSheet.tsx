import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetProps} from '../../components/BottomSheet';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateCalendarFeed} from '../../hooks/resources/calendarFeed';

interface RevokeFeedSheetProps extends SheetProps {
  version: number;
}

export function RevokeFeedSheet({
  version,
  ...sheetProps
}: RevokeFeedSheetProps): ReactNode {
  const {t} = useTranslation('calendarFeed');
  const {isOnline} = useConnectivity();
  const update = useUpdateCalendarFeed({isErrorInline: true});

  function revokeFeed(): void {
    update.mutate(
      {version, isEnabled: false, includesClientNames: false},
      {
        onSuccess: () => {
          sheetProps.onClose();
          showToast(t('revoke.revoked'));
        },
      },
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('revoke.title')}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      isDestructive
      isLoading={update.isPending}
      disabled={!isOnline}
      error={update.error}
      onConfirm={revokeFeed}
      onHidden={update.reset}
    />
  );
}
