import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowSize} from '../hooks/useWindowSize';
import {spacing} from '../theme';
import {Button, type ButtonProps} from './Button';

/** Compact secondary buttons that share a row. A narrow window omits their icons to keep it. */
export function ButtonRow({buttons}: {buttons: ButtonProps[]}): ReactNode {
  const {isNarrow} = useWindowSize();

  return (
    <View style={styles.row}>
      {buttons.map(({icon, ...buttonProps}) => (
        <Button
          key={buttonProps.label}
          variant="secondary"
          size="compact"
          icon={isNarrow ? undefined : icon}
          style={styles.button}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
