import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {
  maxFontScale,
  radius,
  sizes,
  spacing,
  toneColors,
  type Tone,
} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A read-only status. Put it in a row: a column stretches it to full width. */
export function Tag({label, tone = 'primary', icon}: TagProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.iconSmall} />}
      <AppText
        variant="tag"
        color={foreground}
        maxFontSizeMultiplier={
          tone === 'header' ? maxFontScale.navigation : maxFontScale.content
        }>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
