import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FormTextField} from '../../components/form/FormTextField';
import {HeaderText} from '../../components/HeaderText';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StackHeader} from '../../components/StackHeader';
import {useRecoverPassword} from '../../hooks/resources/account';
import {useAppForm} from '../../hooks/useAppForm';
import type {AppScreenProps} from '../../types/navigation';
import {createTextSchema, emailSchema} from '../../utils/formSchemas';

const recoverySchema = v.object({email: createTextSchema(emailSchema)});

export function RecoverPasswordScreen({
  navigation,
  route,
}: AppScreenProps<'RecoverPassword'>): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'recovery'});
  const recovery = useRecoverPassword();
  const form = useAppForm({
    schema: recoverySchema,
    defaultValues: {email: route.params?.email ?? ''},
    onSubmit: recovery.mutateAsync,
    isEnabledOffline: true,
  });

  if (recovery.isSuccess) {
    return (
      <Screen
        header={<StackHeader title={t('title')} />}
        footer={
          <>
            <Button
              label={t('backToSignIn')}
              onPress={() => navigation.goBack()}
            />
            <Button
              label={t('tryAgain')}
              variant="text"
              onPress={recovery.reset}
            />
          </>
        }>
        <ScreenScrollView>
          <EmptyState
            icon={MailCheck}
            tone="success"
            title={t('sentTitle')}
            message={t('sentMessage', {email: recovery.variables.email})}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          <HeaderText>{t('instructions')}</HeaderText>
        </StackHeader>
      }
      footer={
        <>
          {form.submitError ? (
            <Banner tone="danger" message={form.submitError} />
          ) : null}
          <Button
            label={t('submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <ScreenScrollView>
        <Card>
          <FormTextField
            control={form.control}
            name="email"
            label={t('email')}
            hint={t('emailHint')}
            autoFocus
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
