import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {ApiError, SessionClosedError} from '../api/errors';
import {invalidateAllQueries} from '../api/queryClient';
import {showToast} from '../components/showToast';
import {useServices} from '../context/AdaptersContext';
import {translateError} from '../i18n/errorMessages';

/** True for the refusals that usually mean that the screen showed an outdated record. */
function isStaleDataError(error: Error): boolean {
  return (
    error instanceof ApiError &&
    [403, 404, 409, 422].includes(error.status) &&
    error.code !== 'validation_failed'
  );
}

interface ApiMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Writes the returned record into the cache, so that it shows before the refetch ends. */
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Suppresses the error toast when the caller shows the error itself. */
  isErrorInline?: boolean | ((error: Error) => boolean);
}

/** Every write goes through this hook, which refetches afterwards and reports failures. */
export function useApiMutation<Result, Variables = void>({
  mutationFn,
  onSuccess,
  isErrorInline = false,
}: ApiMutationOptions<Result, Variables>): UseMutationResult<
  Result,
  Error,
  Variables
> {
  const {queryClient} = useServices();

  return useMutation({
    // React Query passes a second argument, which a generated function would take as axios options.
    mutationFn: variables => mutationFn(variables),
    onSuccess: (result, variables) => {
      onSuccess?.(result, variables);
      void invalidateAllQueries(queryClient);
    },
    onError: async error => {
      if (error instanceof SessionClosedError) {
        return;
      }
      if (isStaleDataError(error)) {
        // Awaited, so that the next attempt reads the record's current version.
        await invalidateAllQueries(queryClient);
      }
      const isInline =
        typeof isErrorInline === 'function'
          ? isErrorInline(error)
          : isErrorInline;
      if (!isInline) {
        showToast(translateError(error), 'error');
      }
    },
  });
}
