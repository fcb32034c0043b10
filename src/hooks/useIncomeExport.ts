import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {exportIncome} from '../api/generated/client';
import {showToast} from '../components/showToast';
import {useAdapters} from '../context/AdaptersContext';
import {translateError} from '../i18n/errorMessages';
import type {IncomeRange} from '../types/money';

/** Downloads the CSV of `range` and opens the share sheet. The variable is the file's name. */
export function useIncomeExport(
  range: IncomeRange,
): UseMutationResult<void, Error, string> {
  const {shareSheet} = useAdapters();

  // Not `useApiMutation`: an export changes nothing, so no query needs a refetch.
  return useMutation({
    mutationFn: async fileName => {
      // Decoding the body as text would drop the byte order mark that Excel needs.
      // The generated return type is that of the default, text, hence the cast.
      const content = await exportIncome(range, {responseType: 'arraybuffer'});
      await shareSheet.shareFile({
        fileName,
        mimeType: 'text/csv',
        content: content as unknown as ArrayBuffer,
      });
    },
    onError: error => showToast(translateError(error), 'error'),
  });
}
