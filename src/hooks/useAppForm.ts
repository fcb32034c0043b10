import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useEffectEvent, useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import type {GenericSchema} from 'valibot';
import {ApiError} from '../api/errors';
import {useConnectivity} from '../context/ConnectivityContext';
import {i18n} from '../i18n';
import {
  translateError,
  translateFieldError,
  translateIssue,
} from '../i18n/errorMessages';

interface AppFormOptions<Values, Output, Result> {
  schema: GenericSchema<Values, Output>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** Sends the request. A rejection shows on its fields or as `submitError`; values are kept. */
  onSubmit: (output: Output) => Promise<Result>;
  /** Runs once the form is clean, so it can navigate away without the discard prompt. */
  onSuccess?: (result: Result) => void;
  /** Lets `submit` run offline, where the attempt is what shows the connection error. */
  isEnabledOffline?: boolean;
}

export interface FormSubmission {
  submit: () => void;
  reset: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  hasFieldErrors: boolean;
  /** The translated error of the last submission, when it belongs to no field. */
  submitError: string | undefined;
}

export type AppForm<
  Values extends FieldValues,
  Output = Values,
> = UseFormReturn<Values, unknown, Output> & FormSubmission;

/** react-hook-form with translated valibot issues and server errors. */
export function useAppForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
  isEnabledOffline = false,
}: AppFormOptions<Values, Output, Result>): AppForm<Values, Output> {
  const {isOnline} = useConnectivity();
  const form = useForm<Values, unknown, Output>({
    resolver: valibotResolver(schema, {message: translateIssue}),
    defaultValues,
  });
  const {isDirty, isSubmitting, errors} = form.formState;
  const [success, setSuccess] = useState<{result: Result}>();

  const handleSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) {
      handleSuccess(success.result);
    }
  }, [success]);

  async function submitOutput(output: Output): Promise<void> {
    try {
      const result = await onSubmit(output);
      form.reset(form.getValues());
      setSuccess({result});
    } catch (error) {
      setSubmissionErrors(form, error);
    }
  }

  return {
    ...form,
    submit: () => {
      // A return key calls this even while the submit button is disabled.
      if (!isSubmitting && (isOnline || isEnabledOffline)) {
        void form.handleSubmit(submitOutput, announceFieldErrors)();
      }
    },
    isSubmitting,
    hasUnsavedChanges: isDirty,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    submitError: errors.root?.message,
  };
}

function announceFieldErrors(): void {
  AccessibilityInfo.announceForAccessibility(i18n.t('validation:summary'));
}

function setSubmissionErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const serverErrors = error instanceof ApiError ? error.fieldErrors : [];
  const fieldErrors = serverErrors.filter(
    ({field}) => get(form.getValues(), field) !== undefined,
  );

  for (const {field, code} of fieldErrors) {
    form.setError(
      field as FieldPath<Values>,
      {message: translateFieldError(code)},
      {shouldFocus: true},
    );
  }
  if (fieldErrors.length > 0) {
    announceFieldErrors();
  } else {
    const message = translateError(error);
    form.setError('root', {message});
    AccessibilityInfo.announceForAccessibility(message);
  }
}
