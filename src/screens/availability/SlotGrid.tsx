import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';

const MIN_COLUMN_WIDTH = 72;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
/** The screen's padding and the card's, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;
/** Below 100, so that rounding three thirds up never wraps the last cell. */
const ROW_PERCENTAGE = 99.99;

/** Equal columns inside a card. A narrow phone or large text gets fewer of them. */
export function SlotGrid({children}: {children: ReactNode}): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - HORIZONTAL_PADDING) / (MIN_COLUMN_WIDTH * fontScale),
  );
  const columnCount = Math.min(
    Math.max(fittingCount, MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );

  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View
          style={[styles.cell, {width: `${ROW_PERCENTAGE / columnCount}%`}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});
