import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HearingItem} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useUpdateHearing} from '../../hooks/resources/hearings';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {countMinutesBetween, getLocalDateTime} from '../../utils/dates';
import {HearingFields} from './HearingFields';
import {HearingFormLoader} from './HearingFormLoader';
import {createHearingSchema} from './hearingSchema';

export function EditHearingScreen({
  route,
}: AppScreenProps<'EditHearing'>): ReactNode {
  const {t} = useTranslation('hearings');
  return (
    <HearingFormLoader
      hearingId={route.params.hearingId}
      title={t('edit.title')}>
      {hearing => <EditHearingForm hearing={hearing} />}
    </HearingFormLoader>
  );
}

function EditHearingForm({hearing}: {hearing: HearingItem}): ReactNode {
  const {t} = useTranslation(['hearings', 'common']);
  const navigation = useNavigation();
  const {timeZone} = useDateFormatter();
  const {id, version, title, startsAt, endsAt, location} = hearing;
  const form = useRecordForm({
    schema: createHearingSchema(timeZone),
    version,
    values: {
      title,
      startsAt: getLocalDateTime(startsAt, timeZone),
      durationMinutes: countMinutesBetween(startsAt, endsAt),
      location: location ?? '',
    },
    onSubmit: useUpdateHearing(id).mutateAsync,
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
      <SectionHeader title={hearing.caseTitle} caption={hearing.clientName} />
      <HearingFields control={form.control} />
    </FormScreen>
  );
}
