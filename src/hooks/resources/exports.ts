import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {exportData, exportIncome} from '../../api/generated/client';
import type {RequestConfig} from '../../api/sendRequest';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {translateError} from '../../i18n/errorMessages';
import type {IncomeRange} from '../../types/money';

/** Downloads a file and opens the share sheet. The variable is the file's name. */
type FileExport = UseMutationResult<void, Error, string>;

const DOWNLOAD_OPTIONS: RequestConfig = {
  // Decoding the body as text would drop the byte order mark that Excel needs.
  responseType: 'arraybuffer',
  // Years of records can take longer to download than the default timeout allows.
  timeout: 120_000,
};

function useFileExport(
  mimeType: string,
  downloadFile: (options: RequestConfig) => Promise<unknown>,
): FileExport {
  const {shareSheet} = useAdapters();

  // Not `useApiMutation`: an export changes nothing, so no query needs a refetch.
  return useMutation({
    mutationFn: async fileName => {
      const content = (await downloadFile(DOWNLOAD_OPTIONS)) as ArrayBuffer;
      await shareSheet.shareFile({fileName, mimeType, content});
    },
    onError: error => showToast(translateError(error), 'error'),
  });
}

export function useDataExport(): FileExport {
  return useFileExport('application/json', exportData);
}

export function useIncomeExport(range: IncomeRange): FileExport {
  return useFileExport('text/csv', options => exportIncome(range, options));
}
