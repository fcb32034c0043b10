import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {formatCentavos} from '../../utils/money';

interface AmountRowProps extends Omit<ListRowProps, 'trailing'> {
  centavos: number;
}

export function AmountRow({centavos, ...rowProps}: AmountRowProps): ReactNode {
  return (
    <ListRow
      hasChevron={false}
      maxTitleLines={2}
      trailing={
        <AppText
          variant="strong"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}>
          {formatCentavos(centavos)}
        </AppText>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // With large text, the title keeps the other half of the row.
  amount: {flexShrink: 0, maxWidth: '50%'},
});
