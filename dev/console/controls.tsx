import {useMutation, type UseQueryResult} from '@tanstack/react-query';
import type {ComponentProps, ReactNode} from 'react';
import {ApiError} from '../../src/api/errors';

export function ErrorMessage({error}: {error: Error | null}): ReactNode {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  return (
    error && (
      <p role="alert">
        {error.message}
        {fieldErrors.map(({field, code}) => ` · ${field}: ${code}`)}
      </p>
    )
  );
}

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyText: string;
  children: (items: Item[]) => ReactNode;
}

/** Calls `children` only with a list that has items. */
export function QueryList<Item>({
  query,
  emptyText,
  children,
}: QueryListProps<Item>): ReactNode {
  if (query.data?.length) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorMessage error={query.error} />;
  }
  return <p className="empty">{query.data ? emptyText : 'Loading…'}</p>;
}

export function InputField({
  label,
  ...inputProps
}: {label: string} & ComponentProps<'input'>): ReactNode {
  return (
    <label className="field">
      {label}
      <input {...inputProps} />
    </label>
  );
}

export function SelectField({
  label,
  ...selectProps
}: {label: string} & ComponentProps<'select'>): ReactNode {
  return (
    <label className="field">
      {label}
      <select {...selectProps} />
    </label>
  );
}

interface ActionFormProps {
  /** Receives the values of the named inputs. */
  onSubmit: (fields: Record<string, string>) => Promise<unknown>;
  layout?: 'inline' | 'stack';
  successText?: string;
  children: ReactNode;
}

/** A form that sends one request and shows its outcome. */
export function ActionForm({
  onSubmit,
  layout = 'inline',
  successText,
  children,
}: ActionFormProps): ReactNode {
  const {mutate, error, isPending, isSuccess} = useMutation({
    mutationFn: onSubmit,
  });
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        mutate(
          Object.fromEntries(new FormData(event.currentTarget)) as Record<
            string,
            string
          >,
        );
      }}>
      <fieldset className={layout} disabled={isPending}>
        {children}
        <ErrorMessage error={error} />
        {isSuccess && successText && <p role="status">{successText}</p>}
      </fieldset>
    </form>
  );
}
