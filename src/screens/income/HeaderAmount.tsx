import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {maxFontScale, spacing} from '../../theme';
import {CURRENCY_CODE} from '../../utils/money';
import {formatPendingAmount} from './formatPendingAmount';

interface HeaderAmountProps {
  centavos: number | undefined;
  caption?: string;
}

const textProps = {
  color: 'onHeader',
  maxFontSizeMultiplier: maxFontScale.navigation,
} as const;

/** A screen's total. It shows a dash while `centavos` is undefined. */
export function HeaderAmount({
  centavos,
  caption,
}: HeaderAmountProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...textProps}>
          {formatPendingAmount(centavos)}
        </AppText>
        <AppText {...textProps}>{CURRENCY_CODE}</AppText>
      </View>
      {caption ? <AppText {...textProps}>{caption}</AppText> : null}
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
