import type {UseMutationResult} from '@tanstack/react-query';
import {ApiError} from '../api/errors';
import {
  changePassword,
  exportData,
  recoverPassword,
  requestDeletion,
  type DeletionRequest,
  type PasswordChange,
  type RecoveryRequest,
} from '../api/generated/client';
import {useAdapters} from '../context/AdaptersContext';
import {useApiMutation} from './useApiMutation';
import {useDateFormatter} from './useDateFormatter';

/** Years of case notes can take longer to download than the default timeout allows. */
const EXPORT_TIMEOUT_MS = 120_000;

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

/** Downloads the account's data and passes the file to the share sheet. */
export function useShareDataExport(): UseMutationResult<void, Error, void> {
  const {shareSheet} = useAdapters();
  const {today} = useDateFormatter();
  return useApiMutation({
    mutationFn: async () => {
      const content: unknown = await exportData({
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      await shareSheet.shareFile({
        fileName: `foja-${today}.json`,
        mimeType: 'application/json',
        content: content as ArrayBuffer,
      });
    },
  });
}
