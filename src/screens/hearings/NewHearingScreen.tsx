import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail, HearingDetail} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useCreateHearing} from '../../hooks/resources/hearings';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {CaseLoader} from '../cases/CaseLoader';
import {HearingFields} from './HearingFields';
import {createHearingSchema} from './hearingSchema';

interface NewHearingFormProps {
  caseFile: CaseDetail;
  onCreated: (hearing: HearingDetail) => void;
}

const DEFAULT_DURATION_MINUTES = 120;

export function NewHearingScreen({
  route,
  navigation,
}: AppScreenProps<'NewHearing'>): ReactNode {
  const {t} = useTranslation('hearings', {keyPrefix: 'create'});

  function handleCreated({id, conflicts}: HearingDetail): void {
    showToast(t('success'));
    if (conflicts.length > 0) {
      navigation.replace('HearingDetail', {hearingId: id});
    } else {
      navigation.goBack();
    }
  }

  return (
    <CaseLoader
      caseId={route.params.caseId}
      title={t('title')}
      skeleton={<FormSkeleton fieldCounts={[4]} />}>
      {caseFile => (
        <NewHearingForm caseFile={caseFile} onCreated={handleCreated} />
      )}
    </CaseLoader>
  );
}

function NewHearingForm({caseFile, onCreated}: NewHearingFormProps): ReactNode {
  const {t} = useTranslation('hearings', {keyPrefix: 'create'});
  const {timeZone} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const creation = useCreateHearing();
  const form = useAppForm({
    schema: createHearingSchema(timeZone),
    defaultValues: {
      title: '',
      startsAt: {date: '', time: ''},
      durationMinutes: DEFAULT_DURATION_MINUTES,
      location: caseFile.court ?? '',
    },
    onSubmit: values =>
      creation.mutateAsync({id, caseId: caseFile.id, ...values}),
    onSuccess: onCreated,
  });

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <SectionHeader
        title={caseFile.title}
        caption={caseFile.client.fullName}
      />
      <HearingFields control={form.control} />
    </FormScreen>
  );
}
