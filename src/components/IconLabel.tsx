import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** A caption after a small icon, such as an appointment's mode. */
export function IconLabel({
  icon,
  label,
  color = 'textMuted',
  ...textProps
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={sizes.iconSmall} />
      <AppText variant="caption" color={color} {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6},
});
