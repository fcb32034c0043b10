import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useAppTheme} from '../context/AppThemeContext';

/** The Foja mark, in colors for a header background. */
export function Logo({size}: {size: number}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M16 4h32a6 6 0 0 1 6 6v26a24 24 0 0 1-24 24H16a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6z"
        fill={colors.onHeader}
      />
      <Path
        d="M23 47V18h20M23 31h13"
        fill="none"
        stroke={colors.header}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
