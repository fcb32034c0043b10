import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeaderText} from '../../components/HeaderText';
import {useWindowSize} from '../../hooks/useWindowSize';
import {spacing} from '../../theme';
import {CURRENCY_CODE} from '../../utils/money';
import {formatPendingAmount} from './formatPendingAmount';

interface HeaderAmountProps {
  centavos: number | undefined;
  caption?: string;
}

/** A screen's total. It shows a dash while `centavos` is undefined. */
export function HeaderAmount({
  centavos,
  caption,
}: HeaderAmountProps): ReactNode {
  const {isNarrow} = useWindowSize();

  return (
    <View>
      <View style={styles.row}>
        <HeaderText
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatPendingAmount(centavos)}
        </HeaderText>
        <HeaderText>{CURRENCY_CODE}</HeaderText>
      </View>
      {caption ? <HeaderText>{caption}</HeaderText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
