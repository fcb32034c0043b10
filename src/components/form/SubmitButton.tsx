import type {ReactNode} from 'react';
import {useConnectivity} from '../../context/ConnectivityContext';
import type {FormSubmission} from '../../hooks/useAppForm';
import {Banner} from '../Banner';
import {Button, type ButtonProps} from '../Button';

export interface SubmitButtonProps {
  form: FormSubmission;
  submitLabel: string;
  submitIcon?: ButtonProps['icon'];
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
}

/** A form's main button, disabled offline, below the error of its last submission. */
export function SubmitButton({
  form,
  submitLabel,
  submitIcon,
  submitVariant,
  isSubmitDisabled,
}: SubmitButtonProps): ReactNode {
  const {isOnline} = useConnectivity();
  return (
    <>
      {form.submitError ? (
        <Banner tone="danger" message={form.submitError} />
      ) : null}
      <Button
        label={submitLabel}
        icon={submitIcon}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        disabled={!isOnline || isSubmitDisabled}
        onPress={form.submit}
      />
    </>
  );
}
