import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getAvailability,
  type Availability,
  type AvailabilityDay,
  type Slot,
} from '../../api/generated/client';
import {addDays} from '../../utils/dates';
import {useDateFormatter} from '../useDateFormatter';

const POLL_INTERVAL_MS = 30_000;
const DAYS_AFTER_TODAY = 14;
const DAYS_PER_PAGE = 31;
const MAX_PAGE_COUNT = 12;

/** `today` and the next 14 days. */
export function buildAvailabilityQuery(
  today: string,
): UseQueryOptions<Availability> {
  const dates = {from: today, to: addDays(today, DAYS_AFTER_TODAY)};
  return {
    // The key omits the dates, so that yesterday's response still shows offline.
    queryKey: ['availability', 'upcoming'],
    queryFn: ({signal}) => getAvailability(dates, {signal}),
  };
}

export function useAvailability({
  isPolling,
}: {
  isPolling: boolean;
}): UseQueryResult<Availability> {
  const {today} = useDateFormatter();

  return useQuery({
    ...buildAvailabilityQuery(today),
    refetchInterval: isPolling ? POLL_INTERVAL_MS : false,
  });
}

/** Days from today on, with only the slots in which the appointment fits. */
export function useBookableDays(
  appointmentId: string,
): UseInfiniteQueryResult<AvailabilityDay[]> {
  const {today} = useDateFormatter();

  return useInfiniteQuery({
    queryKey: ['availability', 'bookable', {today, appointmentId}],
    queryFn: ({pageParam: from, signal}) =>
      getAvailability(
        {from, to: addDays(from, DAYS_PER_PAGE - 1), appointmentId},
        {signal},
      ),
    initialPageParam: today,
    getNextPageParam: (_page, pages, from) =>
      pages.length < MAX_PAGE_COUNT ? addDays(from, DAYS_PER_PAGE) : null,
    select: selectBookableDays,
    meta: {isTransient: true},
  });
}

/** The bookable slots of one local date, or those where an appointment fits. */
export function useBookableSlots(
  date: string,
  appointmentId?: string,
): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: ['availability', 'day', {date, appointmentId}],
    queryFn: ({signal}) =>
      getAvailability({from: date, to: date, appointmentId}, {signal}),
    select: ({days: [day]}) => day.slots.filter(slot => slot.isBookable),
    meta: {isTransient: true},
  });
}

function selectBookableDays({
  pages,
}: {
  pages: Availability[];
}): AvailabilityDay[] {
  return pages
    .flatMap(page => page.days)
    .map(day => ({...day, slots: day.slots.filter(slot => slot.isBookable)}))
    .filter(day => day.slots.length > 0);
}
