import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {DividedRows} from '../../components/DividedRows';
import {SwitchRow} from '../../components/SwitchRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateUnpaidMark} from '../../hooks/resources/balances';
import {BalanceRow} from './BalanceRow';
import {getRemainingCentavos} from './balanceStatus';
import {FeesSection} from './FeesSection';

export function AppointmentFeesSection({
  appointment: {id, status},
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('payments');
  const {isOnline} = useConnectivity();
  const {mutate: updateUnpaidMark, isPending} = useUpdateUnpaidMark(id);

  return (
    <FeesSection
      target={{appointmentId: id}}
      renderSummary={balance => (
        <DividedRows>
          <BalanceRow balance={balance} />
          {status === 'completed' && getRemainingCentavos(balance) > 0 && (
            <SwitchRow
              title={t('balance.unpaidMark')}
              subtitle={t('balance.unpaidMarkHint')}
              value={balance.isMarkedUnpaid}
              disabled={!isOnline || isPending}
              onValueChange={isMarkedUnpaid =>
                updateUnpaidMark({version: balance.version, isMarkedUnpaid})
              }
            />
          )}
        </DividedRows>
      )}
    />
  );
}
