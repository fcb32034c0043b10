import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {displayName} from '../../app.json';
import {maxFontScale, spacing} from '../theme';
import {AppText} from './AppText';
import {Header} from './Header';
import {Logo} from './Logo';

/** The header of a screen that has neither tabs nor a screen to go back to. */
export function BrandHeader(): ReactNode {
  return (
    <Header style={styles.header}>
      <Logo size={32} />
      <AppText
        variant="heading"
        color="onHeader"
        maxFontSizeMultiplier={maxFontScale.navigation}>
        {displayName}
      </AppText>
    </Header>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
