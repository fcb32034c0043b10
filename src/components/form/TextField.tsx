import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, typography} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {Field, type FieldProps} from './Field';
import {useInputBoxStyles} from './useInputBoxStyles';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  value: string;
  icon?: LucideIcon;
  /** A unit after the text, such as "MXN". */
  suffix?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

/** A labeled text input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const boxStyles = useInputBoxStyles();
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit
    ? `${[...inputProps.value].length}/${characterLimit}`
    : undefined;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}>
      <View
        style={[
          boxStyles.box,
          inputProps.readOnly && boxStyles.readOnly,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="primaryText" />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" color="textMuted">
            {suffix}
          </AppText>
        ) : null}
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 92,
    paddingVertical: spacing.md,
    lineHeight: typography.strong.lineHeight,
    textAlignVertical: 'top',
  },
  revealButton: {marginRight: -spacing.sm},
});
