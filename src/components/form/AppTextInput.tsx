import type {ComponentProps, ReactNode} from 'react';
import {TextInput} from 'react-native';
import {useAppTheme} from '../../context/AppThemeContext';
import {makeStyles, maxFontScale, typography} from '../../theme';

export type AppTextInputProps = ComponentProps<typeof TextInput>;

/** A themed input without a border. It fills the row that contains it. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale.content}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: typography.strong.fontSize,
    color: colors.text,
    // The containing field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
