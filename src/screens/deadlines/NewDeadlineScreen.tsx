import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useCreateDeadline} from '../../hooks/resources/deadlines';
import {useAppForm} from '../../hooks/useAppForm';
import type {AppScreenProps} from '../../types/navigation';
import {CaseLoader} from '../cases/CaseLoader';
import {DeadlineFields} from './DeadlineFields';
import {deadlineSchema} from './deadlineSchema';

export function NewDeadlineScreen({
  route,
  navigation,
}: AppScreenProps<'NewDeadline'>): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'create'});
  const {caseId} = route.params;
  const [id] = useState(useAdapters().generateUuid);
  const creation = useCreateDeadline();
  const form = useAppForm({
    schema: deadlineSchema,
    defaultValues: {title: '', dueDate: '', calculation: null},
    onSubmit: values => creation.mutateAsync({id, caseId, ...values}),
    onSuccess: () => {
      showToast(t('success'));
      navigation.goBack();
    },
  });

  return (
    <CaseLoader
      caseId={caseId}
      title={t('title')}
      skeleton={<FormSkeleton fieldCounts={[2]} />}>
      {caseFile => (
        <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
          <DeadlineFields caseFile={caseFile} control={form.control} />
        </FormScreen>
      )}
    </CaseLoader>
  );
}
