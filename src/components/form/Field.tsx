import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {FieldError} from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
}

interface FieldLayoutProps extends FieldProps {
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and the error, hint and counter below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  children,
}: FieldLayoutProps): ReactNode {
  const hasFooter = [error, hint, counter].some(Boolean);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="medium" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            )}
          </View>
          {counter ? (
            <AppText variant="caption" color="textMuted">
              {counter}
            </AppText>
          ) : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  footer: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
});
