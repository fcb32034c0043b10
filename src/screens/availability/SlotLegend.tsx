import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {makeStyles, spacing} from '../../theme';
import {useSlotStyles} from './SlotBox';
import {slotAppearances} from './slots';

const LEGEND_KINDS = ['free', 'booked', 'blocked'] as const;

/** Hidden from screen readers, because each slot's label names its state. */
export function SlotLegend(): ReactNode {
  const styles = useStyles();
  const slotStyles = useSlotStyles();
  const {t} = useTranslation('availability');

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_KINDS.map(kind => (
        <View key={kind} style={styles.entry}>
          <View style={[styles.swatch, slotStyles[slotAppearances[kind]]]} />
          <AppText variant="caption" color="textMuted">
            {t(`slotKinds.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {
    width: 12,
    height: 12,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
}));
