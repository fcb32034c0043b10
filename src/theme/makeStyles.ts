import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {darkPalette, lightPalette, type Palette} from './palettes';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the active palette's styles. `buildStyles` runs once per palette. */
export function makeStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));

  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
