import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useIncome} from '../../hooks/resources/income';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {capitalize} from '../../utils/text';
import {HeaderAmount} from './HeaderAmount';
import {IncomeReport} from './IncomeReport';
import {addMonths, hasMonthStarted} from './months';

export function IncomeMonthScreen({
  navigation,
  route,
}: AppScreenProps<'IncomeMonth'>): ReactNode {
  const {t} = useTranslation('income');
  const {today, formatMonthAndYear} = useDateFormatter();
  const {month} = route.params;
  const income = useIncome({month}).data?.pages[0];
  const nextMonth = addMonths(month, 1);

  return (
    <Screen
      header={
        <StackHeader
          title={capitalize(formatMonthAndYear(month))}
          actions={
            <>
              <IconButton
                icon={ChevronLeft}
                variant="header"
                label={t('months.previousMonth')}
                onPress={() =>
                  navigation.setParams({month: addMonths(month, -1)})
                }
              />
              <IconButton
                icon={ChevronRight}
                variant="header"
                label={t('months.nextMonth')}
                disabled={!hasMonthStarted(nextMonth, today)}
                onPress={() => navigation.setParams({month: nextMonth})}
              />
            </>
          }>
          <HeaderAmount centavos={income?.totalCentavos} />
        </StackHeader>
      }>
      <IncomeReport key={month} range={{month}} />
    </Screen>
  );
}
