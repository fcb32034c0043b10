import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarFeedSettings} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormSkeleton} from '../../components/FormSkeleton';
import {ListGroup} from '../../components/ListGroup';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StackHeader} from '../../components/StackHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import {
  useCalendarFeed,
  useUpdateCalendarFeed,
} from '../../hooks/resources/calendarFeed';
import {useSheet} from '../../hooks/useSheet';
import {FeedLinkCard} from './FeedLinkCard';
import {RevokeFeedSheet} from './RevokeFeedSheet';
import {SubscriptionSteps} from './SubscriptionSteps';

export function CalendarFeedScreen(): ReactNode {
  const {t} = useTranslation('calendarFeed');
  const query = useCalendarFeed();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryView
        query={query}
        skeleton={<FormSkeleton fieldCounts={[1, 2]} />}
        errorTitle={t('errorTitle')}>
        {feed => (
          <ScreenScrollView onRefresh={query.refetch}>
            <FeedSettings feed={feed} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function FeedSettings({feed}: {feed: CalendarFeedSettings}): ReactNode {
  const {t} = useTranslation('calendarFeed');
  const {isOnline} = useConnectivity();
  const {mutate: updateFeed, isPending} = useUpdateCalendarFeed();
  const revokeSheet = useSheet();

  function enableFeed(includesClientNames: boolean): void {
    updateFeed({version: feed.version, isEnabled: true, includesClientNames});
  }

  return (
    <>
      {feed.url === null ? (
        <EmptyState
          icon={CalendarSync}
          title={t('off.title')}
          message={t('off.message')}
          action={{
            label: t('off.action'),
            isLoading: isPending,
            disabled: !isOnline,
            onPress: () => enableFeed(false),
          }}
        />
      ) : (
        <>
          <FeedLinkCard url={feed.url} />
          <ListGroup>
            <SwitchRow
              title={t('clientNames.label')}
              subtitle={t('clientNames.hint')}
              value={feed.includesClientNames}
              disabled={!isOnline || isPending}
              onValueChange={enableFeed}
            />
          </ListGroup>
          <SubscriptionSteps url={feed.url} />
          <Button
            variant="dangerSoft"
            label={t('revoke.action')}
            disabled={!isOnline}
            onPress={revokeSheet.open}
          />
        </>
      )}
      <RevokeFeedSheet {...revokeSheet.props} version={feed.version} />
    </>
  );
}
