import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineCalculation} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {ValueList} from '../../components/ValueList';
import {useCalculatedDeadline} from '../../hooks/resources/deadlineCalculator';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {CalculationResult} from './CalculationResult';

/** The stored input is readable offline. Its calendar needs the server. */
export function SavedCalculation({
  calculation,
}: {
  calculation: DeadlineCalculation;
}): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'calculator'});
  const {formatDayAndMonth} = useDateFormatter();
  const query = useCalculatedDeadline(calculation);
  const {noticeDate, effectiveAfterDays, dayCount, calendar} = calculation;

  return (
    <>
      <SectionHeader title={t('savedTitle')} />
      <ValueList
        items={[
          {label: t('noticeDate'), value: formatDayAndMonth(noticeDate)},
          {
            label: t('effectiveAfter'),
            value: t('effectiveAfterDays', {count: effectiveAfterDays}),
          },
          {label: t('dayCount'), value: String(dayCount)},
          {label: t('calendar'), value: t(`calendars.${calendar}`)},
        ]}
      />
      <Card>
        <CalculationResult query={query} />
      </Card>
    </>
  );
}
