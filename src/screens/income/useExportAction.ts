import {useTranslation} from 'react-i18next';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useIncomeExport} from '../../hooks/resources/exports';
import {useIncome} from '../../hooks/resources/income';
import type {IncomeRange} from '../../types/money';

interface ExportAction {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** The props of a control that shares the CSV of `range`. */
export function useExportAction(range: IncomeRange): ExportAction {
  const {t} = useTranslation('income');
  const {isOnline} = useConnectivity();
  const {startDate, endDate} = useIncome(range).data?.pages[0] ?? {};
  const {mutate: shareCsv, isPending} = useIncomeExport(range);

  return {
    label: t(isPending ? 'export.pending' : 'export.action'),
    disabled: !isOnline || isPending || startDate === undefined,
    onPress: () => shareCsv(t('export.fileName', {startDate, endDate})),
  };
}
