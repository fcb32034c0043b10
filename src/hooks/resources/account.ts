import type {UseMutationResult} from '@tanstack/react-query';
import {ApiError} from '../../api/errors';
import {
  changePassword,
  recoverPassword,
  requestDeletion,
  type DeletionRequest,
  type PasswordChange,
  type RecoveryRequest,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';

/** Succeeds on any HTTP response, so that no status reveals whether the account exists. */
export function useRecoverPassword(): UseMutationResult<
  void,
  Error,
  RecoveryRequest
> {
  return useApiMutation({
    isErrorInline: true,
    mutationFn: async (body: RecoveryRequest) => {
      try {
        await recoverPassword(body);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
      }
    },
  });
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  PasswordChange
> {
  return useApiMutation({mutationFn: changePassword, isErrorInline: true});
}

export function useRequestDeletion(
  onSuccess: () => void,
): UseMutationResult<void, Error, DeletionRequest> {
  return useApiMutation({
    mutationFn: request => requestDeletion(request),
    onSuccess,
    isErrorInline: true,
  });
}
