import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {ChangePasswordBody} from '../../api/generated/validation';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/FormTextField';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {useChangePassword} from '../../hooks/resources/account';
import {useAppForm} from '../../hooks/useAppForm';
import {i18n} from '../../i18n';
import type {AppScreenProps} from '../../types/navigation';

const passwordSchema = v.pipe(
  v.object({...ChangePasswordBody.entries, confirmation: v.string()}),
  v.forward(
    v.check(
      ({newPassword, confirmation}) => newPassword === confirmation,
      () => i18n.t('password.mismatch', {ns: 'account'}),
    ),
    ['confirmation'],
  ),
);

const passwordInputProps = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
} as const;

export function ChangePasswordScreen({
  navigation,
}: AppScreenProps<'ChangePassword'>): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'password'});
  const passwordChange = useChangePassword();
  const form = useAppForm({
    schema: passwordSchema,
    defaultValues: {currentPassword: '', newPassword: '', confirmation: ''},
    onSubmit: ({currentPassword, newPassword}) =>
      passwordChange.mutateAsync({currentPassword, newPassword}),
    onSuccess: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <Card>
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="currentPassword"
          label={t('current')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="newPassword"
          label={t('new')}
          hint={t('hint')}
          autoComplete="new-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="confirmation"
          label={t('confirmation')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Banner tone="neutral" icon={Info} message={t('notice')} />
    </FormScreen>
  );
}
