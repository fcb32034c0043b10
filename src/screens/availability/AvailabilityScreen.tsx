import {useIsFocused} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAvailability} from '../../hooks/resources/availability';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useNow} from '../../hooks/useNow';
import type {HomeTabScreenProps} from '../../types/navigation';
import {TabHeader} from '../home/TabHeader';
import {AvailabilityMenu} from './AvailabilityMenu';
import {DayList} from './DayList';
import {DayStrip} from './DayStrip';
import {DayStripSkeleton} from './DayStripSkeleton';
import {SlotGridSkeleton} from './SlotGridSkeleton';
import {countBookableSlots, getUpcomingDays} from './slots';
import {useDayScroll} from './useDayScroll';

export function AvailabilityScreen({
  navigation,
}: HomeTabScreenProps<'Availability'>): ReactNode {
  const {t} = useTranslation(['availability', 'common']);
  const {today} = useDateFormatter();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const query = useAvailability({isPolling: isFocused && isAppActive});
  const {currentDate = today, scrollToDay, listProps} = useDayScroll();

  const now = useNow();
  const days = useMemo(
    () => getUpcomingDays(query.data?.days ?? [], today, now),
    [query.data, today, now],
  );
  const slots = days.flatMap(day => day.slots);
  // A lawyer without hours can still have appointments and hearings.
  const hasGrid = query.data?.hasWorkingHours || slots.length > 0;
  const summary = t('summary', {
    count: countBookableSlots(slots),
    dayCount: days.length,
  });

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.Availability')}
          subtitle={hasGrid ? summary : undefined}
          actions={<AvailabilityMenu />}>
          {query.isPending && <DayStripSkeleton />}
          {hasGrid && (
            <DayStrip
              days={days}
              selectedDate={currentDate}
              placement="header"
              onSelect={scrollToDay}
            />
          )}
        </TabHeader>
      }>
      <QueryView
        query={query}
        skeleton={<SlotGridSkeleton dayCount={3} />}
        errorTitle={t('errorTitle')}>
        {() =>
          hasGrid ? (
            <DayList
              days={days}
              listProps={listProps}
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState
                icon={CalendarClock}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  onPress: () => navigation.navigate('ScheduleSettings'),
                }}
              />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}
