import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Balance} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import type {Tone} from '../../theme';
import {formatCentavos} from '../../utils/money';
import {getBalanceStatus, type BalanceStatus} from './balanceStatus';

interface BalanceRowProps {
  balance: Balance;
  onPress?: () => void;
}

const statusTones: Partial<Record<BalanceStatus, Tone>> = {
  owed: 'warning',
  paid: 'success',
};

export function BalanceRow({balance, onPress}: BalanceRowProps): ReactNode {
  const {t} = useTranslation('payments');
  const {feeCentavos, paidCentavos, owedCentavos} = balance;
  const status = getBalanceStatus(balance);
  const paid = formatCentavos(paidCentavos);

  return (
    <ListRow
      leading={<IconTile icon={Wallet} tone={statusTones[status]} />}
      title={t(`balance.statuses.${status}`, {
        owed: formatCentavos(owedCentavos),
      })}
      subtitle={
        feeCentavos && status !== 'covered'
          ? t('balance.collectedOfFee', {
              paid,
              fee: formatCentavos(feeCentavos),
            })
          : t('balance.collected', {paid})
      }
      onPress={onPress}
    />
  );
}
