import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {sizes, spacing, type Tone} from '../../theme';
import type {IncomeRange} from '../../types/money';
import {formatPendingAmount} from './formatPendingAmount';

interface CollectionSummaryProps {
  range: IncomeRange;
  collectedCentavos: number;
  /** Independent of `range`. Undefined until it has loaded. */
  owedCentavos: number | undefined;
}

interface AmountCardProps {
  name: 'collected' | 'owed';
  icon: LucideIcon;
  tone: Tone;
  centavos: number | undefined;
  onPress: () => void;
}

export function CollectionSummary({
  range,
  collectedCentavos,
  owedCentavos,
}: CollectionSummaryProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Columns gap={spacing.md} minColumnWidth={156}>
      <AmountCard
        name="collected"
        icon={Wallet}
        tone="success"
        centavos={collectedCentavos}
        onPress={() => navigation.navigate('PaymentList', range)}
      />
      <AmountCard
        name="owed"
        icon={HandCoins}
        tone={owedCentavos ? 'warning' : 'neutral'}
        centavos={owedCentavos}
        onPress={() => navigation.navigate('DebtList')}
      />
    </Columns>
  );
}

function AmountCard({
  name,
  icon,
  tone,
  centavos,
  onPress,
}: AmountCardProps): ReactNode {
  const {t} = useTranslation('income');

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={tone} shape="circle" size={28} />
        <AppText variant="label" style={styles.title}>
          {t(`${name}.title`)}
        </AppText>
        <Icon icon={ChevronRight} size={sizes.iconMedium} />
      </View>
      <View>
        <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatPendingAmount(centavos)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`${name}.caption`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: spacing.sm},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
  title: {flex: 1, marginLeft: spacing.sm},
});
