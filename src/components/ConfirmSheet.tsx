import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../i18n/errorMessages';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {Button} from './Button';

interface ConfirmSheetProps extends Omit<
  BottomSheetProps,
  'footer' | 'layout'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** The failed mutation's error. A toast would be hidden behind the sheet. */
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  disabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
      {error ? <Banner tone="danger" message={translateError(error)} /> : null}
    </BottomSheet>
  );
}
