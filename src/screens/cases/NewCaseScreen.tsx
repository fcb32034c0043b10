import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useCreateCase} from '../../hooks/resources/cases';
import {useClient} from '../../hooks/resources/clients';
import {useAppForm} from '../../hooks/useAppForm';
import type {AppScreenProps} from '../../types/navigation';
import {ClientPickerField} from '../clients/ClientPickerField';
import {OpposingCasesBanner} from '../clients/OpposingCasesBanner';
import {CaseFields} from './CaseFields';
import {buildCaseValues, caseSchema} from './caseSchema';

export function NewCaseScreen({
  route,
  navigation,
}: AppScreenProps<'NewCase'>): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'create'});
  const clientId = route.params?.clientId;
  const [id] = useState(useAdapters().generateUuid);
  const creation = useCreateCase();
  const form = useAppForm({
    schema: caseSchema,
    defaultValues: buildCaseValues({clientId}),
    onSubmit: values => creation.mutateAsync({id, ...values}),
    onSuccess: () => {
      showToast(t('success'));
      // A screen that passes `clientId` lists that client's cases.
      if (clientId) {
        navigation.goBack();
      } else {
        navigation.replace('CaseDetail', {caseId: id});
      }
    },
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'clientId',
  });
  const {data: client} = useClient(field.value);

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <Card>
        <ClientPickerField
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          isInitiallyOpen={!clientId}
        />
        <OpposingCasesBanner cases={client?.opposingCases ?? []} />
      </Card>
      <CaseFields form={form} />
    </FormScreen>
  );
}
