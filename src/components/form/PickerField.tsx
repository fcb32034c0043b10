import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {disabledStyle, spacing} from '../../theme';
import {AppPressable} from '../AppPressable';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Field, type FieldProps} from './Field';
import {useInputBoxStyles} from './useInputBoxStyles';

export interface PickerFieldProps extends FieldProps {
  /** The formatted value. `placeholder` shows while it is undefined. */
  valueLabel?: string;
  placeholder?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  align?: 'center';
  /** Draws the error border when the message is shown elsewhere. */
  isInvalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker or a sheet. */
export function PickerField({
  valueLabel,
  placeholder = '',
  icon,
  trailingIcon,
  align,
  error,
  isInvalid = error !== undefined,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const boxStyles = useInputBoxStyles();
  const text = valueLabel ?? placeholder;

  return (
    <Field error={error} {...fieldProps}>
      <AppPressable
        aria-label={`${fieldProps.label}: ${text}`}
        accessibilityHint={error}
        disabled={disabled}
        onPress={onPress}
        style={[
          boxStyles.box,
          isInvalid && boxStyles.invalid,
          disabled && disabledStyle,
        ]}>
        {icon && <Icon icon={icon} color="primaryText" />}
        <AppText
          variant="strong"
          weight="regular"
          color={valueLabel === undefined ? 'textMuted' : 'text'}
          align={align}
          style={styles.value}>
          {text}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} />}
      </AppPressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: spacing.sm},
});
