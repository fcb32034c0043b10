import type {ReactNode} from 'react';
import {useSheet} from '../hooks/useSheet';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {Button} from './Button';
import {DiscardSheet} from './form/DiscardSheet';
import {SubmitButton, type SubmitButtonProps} from './form/SubmitButton';

interface FormSheetProps extends SheetProps, SubmitButtonProps {
  title: string;
  subtitle?: string;
  /** Adds a button that closes the sheet without the discard prompt. */
  cancelLabel?: string;
  children: ReactNode;
}

/** A short `useAppForm` form in a sheet. It asks before closing over unsaved changes. */
export function FormSheet({
  isVisible,
  onClose,
  title,
  subtitle,
  cancelLabel,
  children,
  ...submitProps
}: FormSheetProps): ReactNode {
  const {form} = submitProps;
  const discardSheet = useSheet();

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={form.hasUnsavedChanges ? discardSheet.open : onClose}
      onHidden={() => form.reset()}
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <SubmitButton {...submitProps} />
          {cancelLabel ? (
            <Button
              label={cancelLabel}
              variant="text"
              disabled={form.isSubmitting}
              onPress={onClose}
            />
          ) : null}
        </>
      }>
      {children}
      <DiscardSheet {...discardSheet.props} onDiscard={onClose} />
    </BottomSheet>
  );
}
