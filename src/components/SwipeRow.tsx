import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector, Pressable} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useAppTheme} from '../context/AppThemeContext';
import {maxFontScale, pressedStyle, sizes, spacing} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {
  SWIPE_ACTION_WIDTH,
  useSwipeGesture,
  type SwipeSide,
} from './useSwipeGesture';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: 'primary' | 'success' | 'danger';
  onPress: () => void;
}

interface SwipeRowProps {
  /** Revealed by a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Revealed by a swipe to the left. */
  trailingAction?: SwipeAction;
  /** Disables both actions. The row itself stays pressable. */
  isSwipeDisabled?: boolean;
  onPress: () => void;
  /** Identifies both the row and its pan gesture. */
  testID: string;
  /** A `Card` without `onPress`. */
  children: ReactNode;
}

/** A card whose swipe reveals a button. Screen readers get the buttons as custom actions. */
export function SwipeRow({
  leadingAction,
  trailingAction,
  isSwipeDisabled,
  onPress,
  testID,
  children,
}: SwipeRowProps): ReactNode {
  const actions = [
    leadingAction && {...leadingAction, side: 'leading' as const},
    trailingAction && {...trailingAction, side: 'trailing' as const},
  ].filter(action => action !== undefined);
  const enabledActions = isSwipeDisabled ? [] : actions;
  const {gesture, offset, openSide, closeRow} = useSwipeGesture(
    enabledActions.map(action => action.side),
    testID,
  );
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  function runAction(side: string): void {
    closeRow();
    enabledActions.find(action => action.side === side)?.onPress();
  }

  return (
    <Card testID={testID} style={styles.row}>
      {actions.map(action => (
        <SwipeButton
          key={action.side}
          {...action}
          offset={offset}
          isRevealed={openSide === action.side}
          onPress={() => runAction(action.side)}
        />
      ))}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={contentStyle}>
          <Pressable
            role="button"
            accessibilityActions={enabledActions.map(({side, label}) => ({
              name: side,
              label,
            }))}
            onAccessibilityAction={event =>
              runAction(event.nativeEvent.actionName)
            }
            onPress={openSide ? closeRow : onPress}
            style={({pressed}) => pressed && !openSide && pressedStyle}>
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </Card>
  );
}

interface SwipeButtonProps extends SwipeAction {
  side: SwipeSide;
  offset: SharedValue<number>;
  isRevealed: boolean;
}

function SwipeButton({
  label,
  icon,
  color,
  onPress,
  side,
  offset,
  isRevealed,
}: SwipeButtonProps): ReactNode {
  const {colors} = useAppTheme();
  const visibilityStyle = useAnimatedStyle(() => {
    const isExposed = side === 'leading' ? offset.get() > 0 : offset.get() < 0;
    return {opacity: isExposed ? 1 : 0};
  });

  return (
    <Animated.View
      aria-hidden={!isRevealed}
      style={[
        styles.underlay,
        styles[side],
        {backgroundColor: colors[color]},
        visibilityStyle,
      ]}>
      <AppPressable
        disabled={!isRevealed}
        onPress={onPress}
        style={styles.button}>
        <Icon icon={icon} color="onPrimary" size={sizes.iconLarge} />
        <AppText
          variant="caption"
          weight="medium"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={maxFontScale.navigation}>
          {label}
        </AppText>
      </AppPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 0, padding: 0, overflow: 'hidden'},
  // Wider than its button, to fill the area behind the content's rounded corners.
  underlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SWIPE_ACTION_WIDTH + spacing.lg,
  },
  leading: {left: 0, alignItems: 'flex-start'},
  trailing: {right: 0, alignItems: 'flex-end'},
  button: {
    flex: 1,
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
