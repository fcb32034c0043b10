import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Balance} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {ListGroup} from '../../components/ListGroup';
import {ListSkeleton} from '../../components/ListSkeleton';
import {SectionHeader} from '../../components/SectionHeader';
import {ShowMoreLink} from '../../components/ShowMoreLink';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useBalance} from '../../hooks/resources/balances';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useVisibleItems} from '../../hooks/useVisibleItems';
import type {PaymentTarget} from '../../types/money';
import {capitalize, joinDetails} from '../../utils/text';
import {AmountRow} from '../income/AmountRow';

interface FeesSectionProps {
  target: PaymentTarget;
  /** Returns the rows that precede the payments. */
  renderSummary: (balance: Balance) => ReactNode;
}

/** The part that `AppointmentFeesSection` and `CaseFeesSection` share. */
export function FeesSection({
  target,
  renderSummary,
}: FeesSectionProps): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {formatShortDate} = useDateFormatter();
  const {
    data: balance,
    isPending,
    isLoadingError,
    refetch,
  } = useBalance(target);
  const payments = useVisibleItems(balance?.payments ?? []);

  return (
    <>
      <SectionHeader
        title={t('balance.title')}
        action={{
          label: t('record.title'),
          disabled: !isOnline,
          onPress: () => navigation.navigate('RecordPayment', target),
        }}
      />
      {isPending && <ListSkeleton rowCount={1} isPadded={false} />}
      {isLoadingError && (
        <Banner
          tone="neutral"
          message={t('balance.errorTitle')}
          action={{label: t('common:actions.retry'), onPress: () => refetch()}}
        />
      )}
      {balance && (
        <ListGroup>
          {renderSummary(balance)}
          {payments.items.map(
            ({id, method, paidOn, reference, amountCentavos}) => (
              <AmountRow
                key={id}
                title={method ? t(`methods.${method}`) : t('balance.payment')}
                subtitle={joinDetails(
                  capitalize(formatShortDate(paidOn)),
                  reference,
                )}
                centavos={amountCentavos}
                hasChevron
                onPress={() =>
                  navigation.navigate('EditPayment', {paymentId: id})
                }
              />
            ),
          )}
        </ListGroup>
      )}
      <ShowMoreLink list={payments} />
    </>
  );
}
