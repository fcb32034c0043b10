import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {displayName} from '../../app.json';
import {spacing} from '../theme';
import {Header} from './Header';
import {HeaderText} from './HeaderText';
import {Logo} from './Logo';

/** The header of a screen that has neither tabs nor a screen to go back to. */
export function BrandHeader(): ReactNode {
  return (
    <Header style={styles.header}>
      <Logo size={32} />
      <HeaderText variant="heading">{displayName}</HeaderText>
    </Header>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
