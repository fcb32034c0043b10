import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {disabledStyle, durations, makeStyles, radius, sizes} from '../theme';
import {AppPressable} from './AppPressable';

export interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function AppSwitch({
  label,
  value,
  onValueChange,
  disabled,
}: AppSwitchProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.touchTarget, disabled && disabledStyle]}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const useStyles = makeStyles(colors => ({
  // The negative margin keeps the 44 pt target from making its row taller.
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -8,
  },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.control,
  },
  checkedTrack: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
