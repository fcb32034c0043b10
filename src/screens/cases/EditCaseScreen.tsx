import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {showToast} from '../../components/showToast';
import {useUpdateCase} from '../../hooks/resources/cases';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {CaseFields} from './CaseFields';
import {CaseLoader} from './CaseLoader';
import {buildCaseValues, caseSchema} from './caseSchema';

export function EditCaseScreen({route}: AppScreenProps<'EditCase'>): ReactNode {
  const {t} = useTranslation('cases');
  return (
    <CaseLoader
      caseId={route.params.caseId}
      title={t('edit.title')}
      skeleton={<FormSkeleton fieldCounts={[2, 3]} />}>
      {caseFile => <EditCaseForm caseFile={caseFile} />}
    </CaseLoader>
  );
}

function EditCaseForm({caseFile}: {caseFile: CaseDetail}): ReactNode {
  const {t} = useTranslation(['cases', 'common']);
  const navigation = useNavigation();
  const update = useUpdateCase(caseFile.id);
  const form = useRecordForm({
    schema: caseSchema,
    version: caseFile.version,
    values: buildCaseValues(caseFile),
    // A case keeps its client.
    onSubmit: ({clientId, ...changes}) => update.mutateAsync(changes),
    onSuccess: () => {
      showToast(t('edit.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('edit.title')}
      form={form}
      submitLabel={t('common:actions.saveChanges')}>
      <CaseFields form={form} />
    </FormScreen>
  );
}
