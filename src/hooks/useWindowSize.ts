import {useWindowDimensions} from 'react-native';

interface WindowSize {
  /** True on a narrow phone, and on any phone whose text is large enough to crowd it. */
  isNarrow: boolean;
  isShort: boolean;
}

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;

export function useWindowSize(): WindowSize {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
