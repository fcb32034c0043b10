import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getCalendarFeed,
  updateCalendarFeed,
  type CalendarFeedSettings,
  type CalendarFeedUpdate,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';

const calendarFeedQuery = queryOptions({
  queryKey: ['calendarFeed'],
  queryFn: ({signal}) => getCalendarFeed({signal}),
});

export function useCalendarFeed(): UseQueryResult<CalendarFeedSettings> {
  return useQuery(calendarFeedQuery);
}

export function useUpdateCalendarFeed(
  options: {isErrorInline?: boolean} = {},
): UseMutationResult<CalendarFeedSettings, Error, CalendarFeedUpdate> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    mutationFn: updateCalendarFeed,
    onSuccess: feed =>
      queryClient.setQueryData(calendarFeedQuery.queryKey, feed),
  });
}
