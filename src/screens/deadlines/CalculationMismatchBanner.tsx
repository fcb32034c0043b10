import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {
  getCurrentDueDate,
  useCalculatedDeadline,
} from '../../hooks/resources/deadlineCalculator';
import {useDateFormatter} from '../../hooks/useDateFormatter';

/** Warns when `calculation` gives another date. The lawyer's `dueDate` is never changed. */
export function CalculationMismatchBanner({
  calculation,
  dueDate,
}: Pick<DeadlineItem, 'calculation' | 'dueDate'>): ReactNode {
  const {t} = useTranslation('deadlines');
  const {formatCalendarDate} = useDateFormatter();
  const calculatedDate = getCurrentDueDate(useCalculatedDeadline(calculation));

  if (calculatedDate === undefined || calculatedDate === dueDate) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('mismatch', {date: formatCalendarDate(calculatedDate)})}
    />
  );
}
