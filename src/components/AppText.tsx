import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {
  maxFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font weight. */
  weight?: 'regular' | 'medium' | 'bold';
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale.content}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && styles[weight],
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  regular: {fontWeight: '400'},
  medium: {fontWeight: '500'},
  bold: {fontWeight: '700'},
});
