import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const SWIPE_DISTANCE = 150;

/** Swipes the `SwipeRow` that has `testID`. */
export async function swipeRow(
  testID: string,
  direction: 'left' | 'right',
): Promise<void> {
  const translationX = direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testID), [
      {translationX: 0},
      {translationX},
    ]),
  );
}
