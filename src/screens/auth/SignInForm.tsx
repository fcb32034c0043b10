import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as v from 'valibot';
import {LoginBody} from '../../api/generated/validation';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/FormTextField';
import {TextLink} from '../../components/TextLink';
import {useAuth} from '../../context/AuthContext';
import {useAppForm} from '../../hooks/useAppForm';
import {radius, spacing} from '../../theme';
import {createTextSchema, emailSchema} from '../../utils/formSchemas';

const signInSchema = v.object({
  email: createTextSchema(emailSchema),
  password: LoginBody.entries.password,
});

export function SignInForm(): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const navigation = useNavigation();
  const {status, signIn} = useAuth();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: signIn,
    isEnabledOffline: true,
  });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('title')}
      </AppText>
      {form.submitError ? (
        <Banner tone="danger" message={form.submitError} />
      ) : (
        status === 'revoked' && (
          <Banner tone="primary" icon={Info} message={t('sessionRevoked')} />
        )
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        icon={Mail}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        icon={Lock}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <TextLink
        label={t('recoverPassword')}
        style={styles.recoveryLink}
        onPress={() =>
          navigation.navigate('RecoverPassword', {
            email: form.getValues('email'),
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.sheet,
  },
  recoveryLink: {marginVertical: -spacing.sm},
});
