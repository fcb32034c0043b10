import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  makeStyles,
  maxFontScale,
  radius,
  spacing,
  typography,
} from '../../theme';
import {CURRENCY_CODE, formatCentavos} from '../../utils/money';

interface HeaderAmountProps {
  centavos: number | undefined;
  caption?: string;
}

const textProps = {
  color: 'onHeader',
  maxFontSizeMultiplier: maxFontScale.navigation,
} as const;

/** A screen's total. A blank of the same height stands in while `centavos` is undefined. */
export function HeaderAmount({
  centavos,
  caption,
}: HeaderAmountProps): ReactNode {
  const styles = useStyles();
  if (centavos === undefined) {
    return <View style={styles.blank} />;
  }
  return (
    <View>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...textProps}>
          {formatCentavos(centavos)}
        </AppText>
        <AppText style={styles.currency} {...textProps}>
          {CURRENCY_CODE}
        </AppText>
      </View>
      {caption ? <AppText {...textProps}>{caption}</AppText> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  currency: {flexShrink: 0},
  blank: {
    width: 180,
    height: typography.display.lineHeight,
    borderRadius: radius.control,
    backgroundColor: colors.headerControl,
  },
}));
