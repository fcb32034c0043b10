import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhotoSource} from '../../adapters/types';
import type {SheetProps} from '../../components/BottomSheet';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useAdapters} from '../../context/AdaptersContext';

interface PhotoPermissionSheetProps extends SheetProps {
  source: PhotoSource;
}

export function PhotoPermissionSheet({
  source,
  ...sheetProps
}: PhotoPermissionSheetProps): ReactNode {
  const {t} = useTranslation('profile', {keyPrefix: 'photo.permission'});
  const {links} = useAdapters();

  function openSettings(): void {
    sheetProps.onClose();
    void links.openSettings();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      message={t(source)}
      confirmLabel={t('openSettings')}
      cancelLabel={t('dismiss')}
      onConfirm={openSettings}
    />
  );
}
