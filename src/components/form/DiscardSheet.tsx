import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetProps} from '../BottomSheet';
import {ConfirmSheet} from '../ConfirmSheet';

interface DiscardSheetProps extends SheetProps {
  /** Runs after the sheet has closed, so it can unmount the sheet's parent. */
  onDiscard: () => void;
}

export function DiscardSheet({
  onDiscard,
  ...sheetProps
}: DiscardSheetProps): ReactNode {
  const {t} = useTranslation();
  const isConfirmedRef = useRef(false);

  function confirmDiscard(): void {
    isConfirmedRef.current = true;
    sheetProps.onClose();
  }

  function discardIfConfirmed(): void {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onDiscard();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={confirmDiscard}
      onHidden={discardIfConfirmed}
    />
  );
}
