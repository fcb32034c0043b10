import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineItem} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {showToast} from '../../components/showToast';
import {useDeadline, useUpdateDeadline} from '../../hooks/resources/deadlines';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {CaseLoader} from '../cases/CaseLoader';
import {DeadlineFields} from './DeadlineFields';
import {deadlineSchema} from './deadlineSchema';

const skeleton = <FormSkeleton fieldCounts={[2]} />;

export function EditDeadlineScreen({
  route,
}: AppScreenProps<'EditDeadline'>): ReactNode {
  const {t} = useTranslation('deadlines');
  const query = useDeadline(route.params.deadlineId);

  return (
    <QueryScreen
      title={t('edit.title')}
      query={query}
      skeleton={skeleton}
      errorTitle={t('detail.errorTitle')}>
      {deadline => <EditDeadlineForm deadline={deadline} />}
    </QueryScreen>
  );
}

function EditDeadlineForm({deadline}: {deadline: DeadlineItem}): ReactNode {
  const {t} = useTranslation(['deadlines', 'common']);
  const navigation = useNavigation();
  const {id, version, caseId, title, dueDate, calculation} = deadline;
  const form = useRecordForm({
    schema: deadlineSchema,
    version,
    values: {title, dueDate, calculation},
    onSubmit: useUpdateDeadline(id).mutateAsync,
    onSuccess: () => {
      showToast(t('edit.success'));
      navigation.goBack();
    },
  });

  return (
    <CaseLoader caseId={caseId} title={t('edit.title')} skeleton={skeleton}>
      {caseFile => (
        <FormScreen
          title={t('edit.title')}
          form={form}
          submitLabel={t('common:actions.saveChanges')}>
          <DeadlineFields caseFile={caseFile} control={form.control} />
        </FormScreen>
      )}
    </CaseLoader>
  );
}
