import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {RecordHeader} from '../../components/RecordHeader';
import {RemoveButton} from '../../components/RemoveButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDeleteHearing, useHearing} from '../../hooks/resources/hearings';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {capitalize, joinDetails} from '../../utils/text';
import {HearingConflicts} from './HearingConflicts';
import {HearingSummary} from './HearingSummary';

export function HearingDetailScreen({
  route,
  navigation,
}: AppScreenProps<'HearingDetail'>): ReactNode {
  const {t} = useTranslation('hearings');
  const {isOnline} = useConnectivity();
  const {formatFullDay, formatTimeRange} = useDateFormatter();
  const {hearingId} = route.params;
  const query = useHearing(hearingId);
  const deletion = useDeleteHearing();

  return (
    <QueryScreen
      title={t('detail.title')}
      query={query}
      isBeingRemoved={!deletion.isIdle}
      skeleton={<DetailSkeleton rowCounts={[2]} />}
      errorTitle={t('detail.errorTitle')}>
      {hearing => (
        <Screen
          header={
            <RecordHeader
              title={t('detail.title')}
              name={hearing.title}
              caption={joinDetails(
                capitalize(formatFullDay(hearing.startsAt)),
                formatTimeRange(hearing.startsAt, hearing.endsAt),
              )}
              editLabel={t('edit.title')}
              onEdit={() => navigation.navigate('EditHearing', {hearingId})}
            />
          }
          footer={
            <Columns>
              <RemoveButton
                recordId={hearingId}
                deletion={deletion}
                label={t('remove.action')}
                title={t('remove.title')}
                message={t('remove.message')}
                confirmLabel={t('remove.confirm')}
                successMessage={t('remove.success')}
              />
              <Button
                icon={CalendarClock}
                label={t('adjourn.action')}
                disabled={!isOnline}
                onPress={() =>
                  navigation.navigate('AdjournHearing', {hearingId})
                }
              />
            </Columns>
          }>
          <ScreenScrollView onRefresh={query.refetch}>
            <TimeZoneNotice />
            <HearingConflicts conflicts={query.conflicts} />
            <HearingSummary hearing={hearing} />
          </ScreenScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}
