import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getSchedule,
  updateSchedule,
  type Schedule,
  type ScheduleUpdate,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';

type ScheduleChanges = Partial<ScheduleUpdate> & {version: number};

const scheduleQuery = queryOptions({
  queryKey: ['schedule'],
  queryFn: ({signal}) => getSchedule({signal}),
});

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery(scheduleQuery);
}

/** Takes the changed fields. The request's other required fields come from `schedule`. */
export function useUpdateSchedule(
  schedule: Schedule,
): UseMutationResult<Schedule, Error, ScheduleChanges> {
  const queryClient = useQueryClient();
  const {slotMinutes, feeCentavos, modes, rules} = schedule;

  return useApiMutation({
    mutationFn: (changes: ScheduleChanges) =>
      updateSchedule({slotMinutes, feeCentavos, modes, rules, ...changes}),
    onSuccess: saved => queryClient.setQueryData(scheduleQuery.queryKey, saved),
    isErrorInline: true,
  });
}
