import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {sizes, spacing} from '../theme';
import {DiscardPrompt} from './form/DiscardPrompt';
import {SubmitButton, type SubmitButtonProps} from './form/SubmitButton';
import {IconLabel} from './IconLabel';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';

interface FormScreenProps extends SubmitButtonProps {
  title: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

const FOOTER_HEIGHT = sizes.control + 2 * spacing.md;
/** Space below the caret for the rest of the field and its error. */
const CARET_MARGIN = 2 * spacing.xl;

/** A screen for a `useAppForm` form, with its submit footer and the discard prompt. */
export function FormScreen({
  title,
  headerActions,
  children,
  ...submitProps
}: FormScreenProps): ReactNode {
  const {t} = useTranslation('validation');
  const {hasFieldErrors, hasUnsavedChanges} = submitProps.form;

  const footer = (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {hasFieldErrors && (
        <IconLabel icon={CircleAlert} color="danger" label={t('summary')} />
      )}
      <SubmitButton {...submitProps} />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={title} actions={headerActions} />}
      footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <DiscardPrompt hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
