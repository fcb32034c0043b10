import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Income} from '../../api/generated/client';
import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {makeStyles, radius, spacing} from '../../theme';
import {formatCentavos} from '../../utils/money';
import {createChartScale} from './chartScale';

interface IncomeChartProps {
  income: Income;
  onMonthPress: (month: string) => void;
}

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;
const labelProps = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

/** One button for each of the last six months. The months of the period are highlighted. */
export function IncomeChart({
  income: {monthlyTotals, startDate},
  onMonthPress,
}: IncomeChartProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('income');
  const {formatPattern, formatMonthAndYear} = useDateFormatter();
  const amounts = monthlyTotals.map(total => total.totalCentavos);
  const scale = createChartScale(amounts);
  const unitName = t(`chart.units.${scale.unit}`);

  if (amounts.every(amount => amount === 0)) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t('chart.title')}
        caption={unitName}
      />
      <View style={styles.chart}>
        {monthlyTotals.map(({month, totalCentavos}) => {
          const isInPeriod = `${month}-01` >= startDate;
          const value = scale.formatValue(totalCentavos);
          const monthName = formatPattern(month, 'MMM');
          const height = scale.getFraction(totalCentavos) * MAX_BAR_HEIGHT;
          return (
            <AppPressable
              key={month}
              aria-label={`${value} ${monthName}, ${unitName}`}
              accessibilityHint={`${formatMonthAndYear(month)}: ${formatCentavos(totalCentavos)}`}
              onPress={() => onMonthPress(month)}
              style={styles.column}>
              <AppText
                {...labelProps}
                color={isInPeriod ? 'primaryText' : 'textMuted'}
                weight={isInPeriod ? 'bold' : 'regular'}>
                {value}
              </AppText>
              <View
                style={[styles.bar, isInPeriod && styles.highlighted, {height}]}
              />
              <AppText {...labelProps} color="textMuted">
                {monthName}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  chart: {flexDirection: 'row', marginHorizontal: -6},
  column: {flex: 1, justifyContent: 'flex-end', gap: spacing.xs},
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    marginHorizontal: 6,
    borderRadius: radius.slot,
    backgroundColor: colors.primarySoft,
  },
  highlighted: {backgroundColor: colors.primary},
}));
