import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {SectionHeader} from '../../components/SectionHeader';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useBookableDays} from '../../hooks/resources/availability';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {translateError} from '../../i18n/errorMessages';
import {DayStrip} from '../availability/DayStrip';
import {SlotGridSkeleton} from '../availability/SlotGridSkeleton';
import {DaySlotOptions} from './DaySlotOptions';

interface FreeSlotPickerProps {
  /** Offers only the slots in which this appointment fits whole. */
  appointmentId: string;
  /** The `startsAt` of the selected slot, or an empty string. */
  value: string;
  onChange: (startsAt: string) => void;
}

/** Picks a day and then one of its free slots. Later days load as the strip scrolls. */
export function FreeSlotPicker({
  appointmentId,
  value,
  onChange,
}: FreeSlotPickerProps): ReactNode {
  const {t} = useTranslation(['reschedule', 'common']);
  const {formatPattern} = useDateFormatter();
  const query = useBookableDays(appointmentId);
  const [selectedDate, setSelectedDate] = useState<string>();
  const days = query.data ?? [];
  const day = days.find(({date}) => date === selectedDate) ?? days.at(0);

  function loadLaterDays(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  if (day) {
    return (
      <>
        <SectionHeader
          title={t('picker.title')}
          caption={formatPattern(day.date, 'MMMM')}
        />
        <DayStrip
          days={days}
          selectedDate={day.date}
          placement="screen"
          onSelect={({date}) => setSelectedDate(date)}
          onEndReached={loadLaterDays}
        />
        <DaySlotOptions slots={day.slots} value={value} onChange={onChange} />
        <TimeZoneNotice />
      </>
    );
  }
  if (query.isPending || query.isFetchingNextPage) {
    return <SlotGridSkeleton dayCount={1} isPadded={false} />;
  }
  if (query.error) {
    return (
      <Banner
        tone="danger"
        title={t('picker.errorTitle')}
        message={translateError(query.error)}
        action={{
          label: t('common:actions.retry'),
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={CalendarSearch}
      title={t('picker.emptyTitle')}
      message={t('picker.emptyMessage')}
      action={
        query.hasNextPage
          ? {label: t('picker.searchLater'), onPress: loadLaterDays}
          : undefined
      }
    />
  );
}
