import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {radius, toneColors, type Tone} from '../theme';
import {Icon} from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = 40,
}: IconTileProps): ReactNode {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[shape],
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  square: {borderRadius: radius.control},
  circle: {borderRadius: radius.full},
});
