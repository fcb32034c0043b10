import {useNavigation} from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import type {IncomeRange} from '../../types/money';
import {AmountRow} from './AmountRow';

interface CollectionSummaryProps {
  range: IncomeRange;
  collectedCentavos: number;
  /** Independent of `range`. Undefined until it has loaded. */
  owedCentavos: number | undefined;
}

export function CollectionSummary({
  range,
  collectedCentavos,
  owedCentavos,
}: CollectionSummaryProps): ReactNode {
  const {t} = useTranslation('income');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <AmountRow
        leading={<IconTile icon={Wallet} tone="success" />}
        title={t('collected.title')}
        subtitle={t('collected.caption')}
        centavos={collectedCentavos}
        hasChevron
        onPress={() => navigation.navigate('PaymentList', range)}
      />
      <AmountRow
        leading={
          <IconTile
            icon={HandCoins}
            tone={owedCentavos ? 'warning' : 'neutral'}
          />
        }
        title={t('owed.title')}
        subtitle={t('owed.caption')}
        centavos={owedCentavos}
        hasChevron
        onPress={() => navigation.navigate('DebtList')}
      />
    </ListGroup>
  );
}
