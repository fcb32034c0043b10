import {renderHook} from '@testing-library/react-native';
import {Dimensions, type ScaledSize} from 'react-native';
import {useWindowSize} from './useWindowSize';

const REGULAR_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

it.each<[string, Partial<ScaledSize>, boolean, boolean]>([
  ['a 360 pt wide phone', {width: 360}, false, false],
  ['a 320 pt wide phone', {width: 320}, true, false],
  ['a regular phone with large text', {fontScale: 1.3}, true, false],
  ['a 667 pt tall phone', {height: 667}, false, true],
])('classifies %s', async (_name, overrides, isNarrow, isShort) => {
  Dimensions.set({window: {...REGULAR_WINDOW, ...overrides}});

  const {result} = await renderHook(useWindowSize);

  expect(result.current).toEqual({isNarrow, isShort});
});
