import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IncomePeriod} from '../../api/generated/client';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIncome} from '../../hooks/resources/income';
import {useSheet} from '../../hooks/useSheet';
import type {HomeTabScreenProps} from '../../types/navigation';
import {TabHeader} from '../home/TabHeader';
import {HeaderAmount} from './HeaderAmount';
import {IncomeReport} from './IncomeReport';
import {MonthSheet} from './MonthSheet';
import {useRangeLabel} from './useRangeLabel';

export function IncomeScreen({
  navigation,
}: HomeTabScreenProps<'Income'>): ReactNode {
  const {t} = useTranslation(['income', 'common']);
  const [period, setPeriod] = useState<IncomePeriod>('this_month');
  const income = useIncome({period}).data?.pages[0];
  const rangeLabel = useRangeLabel({period});
  const monthSheet = useSheet();

  function openMonth(month: string): void {
    navigation.navigate('IncomeMonth', {month});
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.Income')}
          subtitle={rangeLabel}
          actions={
            <IconButton
              icon={CalendarSearch}
              variant="headerControl"
              label={t('months.title')}
              onPress={monthSheet.open}
            />
          }>
          <HeaderAmount centavos={income?.totalCentavos} />
          <SegmentedControl
            options={Object.values(IncomePeriod).map(value => ({
              value,
              label: t(`periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </TabHeader>
      }>
      <IncomeReport key={period} range={{period}} onMonthPress={openMonth} />
      <MonthSheet {...monthSheet.props} onSelect={openMonth} />
    </Screen>
  );
}
