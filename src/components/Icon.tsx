import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {sizes, type ColorName} from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textMuted',
  size = sizes.icon,
}: IconProps): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
