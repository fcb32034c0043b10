import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {ListGroup} from './ListGroup';

interface LabeledValue {
  label: string;
  /** An item without a value is omitted. */
  value: string | null;
}

/** A card of read-only, selectable values. */
export function ValueList({items}: {items: LabeledValue[]}): ReactNode {
  return (
    <ListGroup>
      {items
        .filter(({value}) => value)
        .map(({label, value}) => (
          <View key={label} style={styles.row}>
            <AppText color="textMuted">{label}</AppText>
            <AppText selectable weight="medium">
              {value}
            </AppText>
          </View>
        ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
});
