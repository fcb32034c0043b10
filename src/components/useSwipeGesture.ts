import {useCallback, useEffect, useState} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations} from '../theme';

export type SwipeSide = 'leading' | 'trailing';

interface SwipeGesture {
  gesture: PanGesture;
  /** The content's horizontal translation. Positive values expose the leading side. */
  offset: SharedValue<number>;
  openSide: SwipeSide | null;
  closeRow: () => void;
}

export const SWIPE_ACTION_WIDTH = 96;
const ACTIVATION_DISTANCE = 12;
/** The release position is projected this far ahead, so that a short flick opens the row. */
const PROJECTION_SECONDS = 0.1;
const snapAnimation = {duration: durations.short};

/** Module state, because at most one row is open in the whole app. */
let closeLastOpenedRow: (() => void) | undefined;

export function useSwipeGesture(
  enabledSides: SwipeSide[],
  testID: string,
): SwipeGesture {
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const [openSide, setOpenSide] = useState<SwipeSide | null>(null);
  const minOffset = enabledSides.includes('trailing') ? -SWIPE_ACTION_WIDTH : 0;
  const maxOffset = enabledSides.includes('leading') ? SWIPE_ACTION_WIDTH : 0;
  const isOpenSideDisabled =
    openSide !== null && !enabledSides.includes(openSide);

  const closeRow = useCallback(() => {
    offset.set(withTiming(0, snapAnimation));
    setOpenSide(null);
  }, [offset]);

  function snapRow(releaseOffset: number): void {
    if (Math.abs(releaseOffset) < SWIPE_ACTION_WIDTH / 2) {
      closeRow();
      return;
    }
    if (closeLastOpenedRow !== closeRow) {
      closeLastOpenedRow?.();
      closeLastOpenedRow = closeRow;
    }
    offset.set(
      withTiming(Math.sign(releaseOffset) * SWIPE_ACTION_WIDTH, snapAnimation),
    );
    setOpenSide(releaseOffset > 0 ? 'leading' : 'trailing');
  }

  const gesture = usePanGesture({
    testID,
    enabled: enabledSides.length > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      startOffset.set(offset.get());
    },
    onUpdate: ({translationX}) => {
      offset.set(clamp(startOffset.get() + translationX, minOffset, maxOffset));
    },
    onDeactivate: ({translationX, velocityX}) => {
      const projectedOffset =
        startOffset.get() + translationX + velocityX * PROJECTION_SECONDS;
      scheduleOnRN(snapRow, clamp(projectedOffset, minOffset, maxOffset));
    },
  });

  useEffect(() => {
    if (isOpenSideDisabled) {
      closeRow();
    }
  }, [isOpenSideDisabled, closeRow]);

  return {gesture, offset, openSide, closeRow};
}
