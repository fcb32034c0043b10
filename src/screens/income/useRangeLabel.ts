import {useTranslation} from 'react-i18next';
import {useIncome} from '../../hooks/resources/income';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {IncomeRange} from '../../types/money';
import {capitalize} from '../../utils/text';

/** Names `range` from the response's dates, so that figures cached last month keep their month. */
export function useRangeLabel(range: IncomeRange): string | undefined {
  const {t} = useTranslation('income');
  const {formatMonthAndYear, formatPattern} = useDateFormatter();
  const startDate = useIncome(range).data?.pages[0].startDate;

  if (startDate === undefined) {
    return undefined;
  }
  if ('period' in range && range.period === 'year_to_date') {
    return t('yearToDate', {year: formatPattern(startDate, 'YYYY')});
  }
  return capitalize(formatMonthAndYear(startDate));
}
