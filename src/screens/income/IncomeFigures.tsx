import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Income} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {formatCentavos} from '../../utils/money';

export function IncomeFigures({income}: {income: Income}): ReactNode {
  const {t} = useTranslation('income');
  const count = income.appointmentCount;

  return (
    <Card style={styles.card}>
      <Figure value={String(count)} label={t('appointmentCount', {count})} />
      <Divider orientation="vertical" />
      <Figure
        value={formatCentavos(income.averageCentavos)}
        label={t('average')}
      />
    </Card>
  );
}

function Figure({value, label}: {value: string; label: string}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      style={styles.figure}>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  figure: {flex: 1, alignItems: 'center'},
});
