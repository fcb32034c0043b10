import type {ReactNode} from 'react';
import {maxFontScale} from '../theme';
import {AppText, type AppTextProps} from './AppText';

/** Text inside a `Header`, which does not scroll and so limits the font scale. */
export function HeaderText(props: AppTextProps): ReactNode {
  return (
    <AppText
      color="onHeader"
      maxFontSizeMultiplier={maxFontScale.navigation}
      {...props}
    />
  );
}
