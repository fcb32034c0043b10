import {useNavigation} from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flattenPages} from '../../api/pagination';
import {EmptyState} from '../../components/EmptyState';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {PagedList} from '../../components/PagedList';
import {SectionHeader} from '../../components/SectionHeader';
import {useDebts, useIncome} from '../../hooks/resources/income';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import type {IncomeRange} from '../../types/money';
import {capitalize, joinDetails} from '../../utils/text';
import {AmountRow} from './AmountRow';
import {CollectionSummary} from './CollectionSummary';
import {IncomeChart} from './IncomeChart';
import {IncomeFigures} from './IncomeFigures';
import {IncomeSkeleton} from './IncomeSkeleton';
import {useExportAction} from './useExportAction';

interface IncomeReportProps {
  range: IncomeRange;
  /** Adds the six-month chart, whose bars call it. */
  onMonthPress?: (month: string) => void;
}

/** The figures of `range`, above the list of its completed appointments. */
export function IncomeReport({
  range,
  onMonthPress,
}: IncomeReportProps): ReactNode {
  const {t} = useTranslation(['income', 'common']);
  const navigation = useNavigation();
  const {formatShortDate} = useDateFormatter();
  const query = useIncome(range);
  const debtQuery = useDebts();
  const exportAction = useExportAction(range);
  const income = query.data?.pages[0];
  const appointments = flattenPages(query.data);
  const hasAppointments = appointments.length > 0;
  const owedCentavos = debtQuery.data?.pages[0].totalCentavos;
  const isEmpty =
    !hasAppointments && !income?.collectedCentavos && !owedCentavos;

  return (
    <PagedList
      query={query}
      rows={appointments}
      hasRowGap={false}
      skeleton={<IncomeSkeleton />}
      errorTitle={t('errorTitle')}
      onRefresh={() => Promise.all([query.refetch(), debtQuery.refetch()])}
      ListHeaderComponent={
        income && (
          <View style={styles.header}>
            {hasAppointments && <IncomeFigures income={income} />}
            {onMonthPress && (
              <IncomeChart income={income} onMonthPress={onMonthPress} />
            )}
            {!isEmpty && (
              <CollectionSummary
                range={range}
                collectedCentavos={income.collectedCentavos}
                owedCentavos={owedCentavos}
              />
            )}
            {hasAppointments && (
              <SectionHeader title={t('listTitle')} action={exportAction} />
            )}
          </View>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={Wallet}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      renderItem={({item, index}) => (
        <JoinedCardRow index={index} rowCount={appointments.length}>
          <AmountRow
            title={item.clientName}
            subtitle={joinDetails(
              capitalize(formatShortDate(item.completedAt)),
              t(`common:modes.${item.mode}`),
            )}
            centavos={item.feeCentavos}
            onPress={() =>
              navigation.navigate('AppointmentDetail', {appointmentId: item.id})
            }
          />
        </JoinedCardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
