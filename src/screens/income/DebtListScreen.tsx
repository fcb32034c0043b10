import HandCoins from 'lucide-react-native/icons/hand-coins';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Debt} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {EmptyState} from '../../components/EmptyState';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useDebts} from '../../hooks/resources/income';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {AmountRow} from './AmountRow';
import {HeaderAmount} from './HeaderAmount';

export function DebtListScreen({
  navigation,
}: AppScreenProps<'DebtList'>): ReactNode {
  const {t} = useTranslation('income');
  const {formatDayAndMonth} = useDateFormatter();
  const query = useDebts();
  const debts = flattenPages(query.data).map(debt => ({
    ...debt,
    id: `${debt.caseId}/${debt.appointmentId}`,
  }));

  function openDebt({appointmentId, caseId}: Debt): void {
    if (appointmentId) {
      navigation.navigate('AppointmentDetail', {appointmentId});
    } else if (caseId) {
      navigation.navigate('CaseDetail', {caseId});
    }
  }

  return (
    <Screen
      header={
        <StackHeader title={t('owed.title')}>
          <HeaderAmount
            centavos={query.data?.pages[0].totalCentavos}
            caption={t('owed.description')}
          />
        </StackHeader>
      }>
      <PagedList
        query={query}
        rows={debts}
        hasRowGap={false}
        skeleton={<ListSkeleton />}
        errorTitle={t('owed.errorTitle')}
        ListEmptyComponent={
          <EmptyState
            icon={HandCoins}
            tone="success"
            title={t('owed.emptyTitle')}
            message={t('owed.emptyMessage')}
          />
        }
        renderItem={({item: debt, index}) => (
          <JoinedCardRow index={index} rowCount={debts.length}>
            <AmountRow
              title={debt.clientName}
              subtitle={
                debt.startsAt
                  ? t('owed.appointment', {
                      date: formatDayAndMonth(debt.startsAt),
                    })
                  : debt.caseTitle
              }
              centavos={debt.owedCentavos}
              onPress={() => openDebt(debt)}
            />
          </JoinedCardRow>
        )}
      />
    </Screen>
  );
}
