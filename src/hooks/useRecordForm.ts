import {useEffect, useEffectEvent, useRef} from 'react';
import type {DefaultValues, FieldPath, FieldValues} from 'react-hook-form';
import type {GenericSchema} from 'valibot';
import {hasErrorCode} from '../api/errors';
import {useAppForm, type AppForm} from './useAppForm';

interface RecordFormOptions<Values, Output, Result> {
  schema: GenericSchema<Values, Output>;
  /** The cached record's version and its fields as form values. Both change on a refetch. */
  version: number;
  values: NoInfer<DefaultValues<Values>>;
  onSubmit: (body: Output & {version: number}) => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

/**
 * A `useAppForm` that edits a versioned record. Untouched fields follow the record. An edited
 * form submits the version that it started from, so that a change made elsewhere gives a 409
 * instead of being overwritten unseen. The next submission then uses the latest version.
 */
export function useRecordForm<Values extends FieldValues, Output, Result>({
  version,
  values,
  onSubmit,
  ...formOptions
}: RecordFormOptions<Values, Output, Result>): AppForm<Values, Output> {
  const baseVersionRef = useRef<number | null>(version);
  const form = useAppForm({
    ...formOptions,
    defaultValues: values,
    onSubmit: async output => {
      try {
        const body = {...output, version: baseVersionRef.current ?? version};
        return await onSubmit(body);
      } catch (error) {
        if (hasErrorCode(error, 'version_conflict')) {
          baseVersionRef.current = null;
        }
        throw error;
      }
    },
  });

  const resetToRecord = useEffectEvent(() => form.reset(values));
  useEffect(() => {
    if (!form.hasUnsavedChanges && baseVersionRef.current !== version) {
      baseVersionRef.current = version;
      resetToRecord();
    }
  }, [form.hasUnsavedChanges, version]);

  // Otherwise the submission after a 409 would undo the change made elsewhere.
  const updateUntouchedFields = useEffectEvent(() => {
    for (const [key, defaultValue] of Object.entries(values)) {
      const name = key as FieldPath<Values>;
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, {defaultValue});
      }
    }
  });
  useEffect(() => {
    if (baseVersionRef.current !== version) {
      updateUntouchedFields();
    }
  }, [version]);

  return form;
}
