import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';

interface ColumnsProps {
  /** A child that would be narrower than this, times the font scale, wraps to the next line. */
  minColumnWidth?: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out buttons or fields side by side at equal widths. */
export function Columns({
  minColumnWidth = 140,
  gap = spacing.sm,
  children,
}: ColumnsProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const flexBasis = minColumnWidth * fontScale;

  return (
    <View style={[styles.row, {gap}]}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.column, {flexBasis}]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1, flexShrink: 1},
});
