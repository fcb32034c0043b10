import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {pressedStyle} from '../theme';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback and the button role by default. */
export function AppPressable({
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
