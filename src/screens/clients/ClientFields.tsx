import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/form/FormTextField';
import {useConflictsOfInterest} from '../../hooks/resources/conflictsOfInterest';
import type {AppForm} from '../../hooks/useAppForm';
import type {ClientOutput, ClientValues} from './clientSchema';
import {OpposingCasesBanner} from './OpposingCasesBanner';

interface ClientFieldsProps {
  form: AppForm<ClientValues, ClientOutput>;
  /** Shown below the phone field. */
  phoneNotice?: ReactNode;
}

export function ClientFields({
  form,
  phoneNotice,
}: ClientFieldsProps): ReactNode {
  const {t} = useTranslation('clients', {keyPrefix: 'form'});
  const {control, setFocus} = form;
  const {cases} = useConflictsOfInterest(useWatch({control, name: 'fullName'}));
  // Autofill would offer the lawyer's own details.
  const inputProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      <FormTextField
        {...inputProps}
        name="fullName"
        label={t('fullName')}
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('phone')}
      />
      <OpposingCasesBanner cases={cases} />
      <FormTextField
        {...inputProps}
        name="phone"
        label={t('phone')}
        inputMode="tel"
        onSubmitEditing={() => setFocus('email')}
      />
      {phoneNotice}
      <FormTextField
        {...inputProps}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        {...inputProps}
        name="city"
        label={t('city')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
