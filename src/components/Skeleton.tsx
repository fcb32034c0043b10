import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {makeStyles, radius, spacing} from '../theme';

export interface SkeletonProps {
  /** Set to false inside content that already has the screen's padding. */
  isPadded?: boolean;
  children: ReactNode;
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 800;

/** A screen's loading state: pulses its children and announces them as one element. */
export function Skeleton({
  isPadded = true,
  children,
}: SkeletonProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, isPadded && styles.padded, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radius.slot,
}: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}

const useStyles = makeStyles(colors => ({
  skeleton: {gap: spacing.md},
  padded: {flexShrink: 1, padding: spacing.lg, overflow: 'hidden'},
  block: {backgroundColor: colors.neutralSoft},
}));
