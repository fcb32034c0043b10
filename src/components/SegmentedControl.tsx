import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  durations,
  makeStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
} from '../theme';
import type {Option} from '../types/option';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of a screen. Its colors are for use inside a header. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, {duration: durations.short}),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{translateX: animatedIndex.get() * segmentWidth}],
  }));

  return (
    <View
      role="tablist"
      style={styles.track}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
      {selectedIndex >= 0 && (
        <Animated.View
          style={[
            styles.indicatorFrame,
            {width: `${100 / options.length}%`},
            indicatorStyle,
          ]}>
          <View style={styles.indicator} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <AppPressable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <AppText
            variant="label"
            color={index === selectedIndex ? 'onHeaderSelected' : 'onHeader'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.navigation}>
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.headerControl,
  },
  indicatorFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    padding: spacing.xs,
  },
  indicator: {
    flex: 1,
    borderRadius: radius.full,
    backgroundColor: colors.headerSelected,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
