import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

interface ChipGroupProps {
  /** The accessible name. */
  label: string;
  /** `group` for checkbox chips. */
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  children,
}: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding of each chip's touch target.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
