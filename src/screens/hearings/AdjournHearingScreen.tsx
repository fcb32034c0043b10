import {useNavigation} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HearingItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useAdjournHearing} from '../../hooks/resources/hearings';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {HearingFormLoader} from './HearingFormLoader';
import {createAdjournmentSchema} from './hearingSchema';
import {HearingStartField} from './HearingStartField';

export function AdjournHearingScreen({
  route,
}: AppScreenProps<'AdjournHearing'>): ReactNode {
  const {t} = useTranslation('hearings');
  return (
    <HearingFormLoader
      hearingId={route.params.hearingId}
      title={t('adjourn.title')}>
      {hearing => <AdjournmentForm hearing={hearing} />}
    </HearingFormLoader>
  );
}

function AdjournmentForm({hearing}: {hearing: HearingItem}): ReactNode {
  const {t} = useTranslation('hearings', {keyPrefix: 'adjourn'});
  const navigation = useNavigation();
  const {today, timeZone, formatDateTime} = useDateFormatter();
  const form = useRecordForm({
    schema: createAdjournmentSchema(hearing.startsAt, timeZone),
    version: hearing.version,
    values: {startsAt: {date: '', time: ''}},
    onSubmit: useAdjournHearing(hearing.id).mutateAsync,
    onSuccess: () => {
      showToast(t('success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Gavel} tone="warning" />}
          title={hearing.title}
          subtitle={t('currentTime', {
            dateTime: formatDateTime(hearing.startsAt),
          })}
        />
      </ListGroup>
      <SectionHeader title={t('newTime')} />
      <Card>
        <HearingStartField
          control={form.control}
          name="startsAt"
          minimumDate={today}
        />
      </Card>
      <Banner tone="primary" icon={Info} message={t('notice')} />
    </FormScreen>
  );
}
