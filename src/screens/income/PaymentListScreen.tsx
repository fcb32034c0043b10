import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {flattenPages} from '../../api/pagination';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useCollectedPayments, useIncome} from '../../hooks/resources/income';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {capitalize, joinDetails} from '../../utils/text';
import {AmountRow} from './AmountRow';
import {HeaderAmount} from './HeaderAmount';
import {useExportAction} from './useExportAction';
import {useRangeLabel} from './useRangeLabel';

export function PaymentListScreen({
  navigation,
  route: {params: range},
}: AppScreenProps<'PaymentList'>): ReactNode {
  const {t} = useTranslation(['income', 'payments']);
  const {formatShortDate} = useDateFormatter();
  const incomeQuery = useIncome(range);
  const query = useCollectedPayments(range);
  const rangeLabel = useRangeLabel(range);
  const exportAction = useExportAction(range);
  const payments = flattenPages(query.data);

  return (
    <Screen
      header={
        <StackHeader
          title={t('collected.title')}
          actions={
            payments.length > 0 && (
              <IconButton icon={Share} variant="header" {...exportAction} />
            )
          }>
          <HeaderAmount
            centavos={incomeQuery.data?.pages[0].collectedCentavos}
            caption={rangeLabel}
          />
        </StackHeader>
      }>
      <PagedList
        query={query}
        rows={payments}
        hasRowGap={false}
        skeleton={<ListSkeleton />}
        errorTitle={t('collected.errorTitle')}
        onRefresh={() => Promise.all([query.refetch(), incomeQuery.refetch()])}
        ListEmptyComponent={
          <EmptyState
            icon={Wallet}
            title={t('collected.emptyTitle')}
            message={t('collected.emptyMessage')}
          />
        }
        renderItem={({item: payment, index}) => (
          <JoinedCardRow index={index} rowCount={payments.length}>
            <AmountRow
              title={payment.clientName}
              subtitle={joinDetails(
                capitalize(formatShortDate(payment.paidOn)),
                payment.method && t(`payments:methods.${payment.method}`),
                payment.caseTitle,
              )}
              centavos={payment.amountCentavos}
              onPress={() =>
                navigation.navigate('EditPayment', {paymentId: payment.id})
              }
            />
          </JoinedCardRow>
        )}
      />
    </Screen>
  );
}
