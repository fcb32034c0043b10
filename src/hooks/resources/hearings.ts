import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  adjournHearing,
  createHearing,
  deleteHearing,
  getHearing,
  updateHearing,
  type AppointmentListItem,
  type HearingAdjournment,
  type HearingCreate,
  type HearingDetail,
  type HearingItem,
  type HearingUpdate,
} from '../../api/generated/client';
import type {QueryResult} from '../../types/query';
import {useApiMutation} from '../useApiMutation';
import {useLatestAgendaItem} from './agenda';

type HearingMutation<Body> = UseMutationResult<HearingDetail, Error, Body>;

interface HearingQuery extends QueryResult<HearingItem> {
  /** The pending appointments that the hearing overlaps. Empty until the detail has loaded. */
  conflicts: AppointmentListItem[];
}

function buildHearingQuery(hearingId: string) {
  return queryOptions({
    queryKey: ['hearings', 'detail', hearingId],
    queryFn: ({signal}) => getHearing(hearingId, {signal}),
  });
}

export function useHearing(hearingId: string): HearingQuery {
  const {data: detail, error, refetch} = useQuery(buildHearingQuery(hearingId));
  const data = useLatestAgendaItem<HearingItem>(
    hearingId,
    detail,
    ({hearings}) => hearings,
  );
  return {data, conflicts: detail?.conflicts ?? [], error, refetch};
}

function useHearingMutation<Body>(
  mutationFn: (body: Body) => Promise<HearingDetail>,
): HearingMutation<Body> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess: hearing =>
      queryClient.setQueryData(buildHearingQuery(hearing.id).queryKey, hearing),
    isErrorInline: true,
  });
}

export function useCreateHearing(): HearingMutation<HearingCreate> {
  return useHearingMutation(createHearing);
}

export function useUpdateHearing(
  hearingId: string,
): HearingMutation<HearingUpdate> {
  return useHearingMutation(update => updateHearing(hearingId, update));
}

export function useAdjournHearing(
  hearingId: string,
): HearingMutation<HearingAdjournment> {
  return useHearingMutation(adjournment =>
    adjournHearing(hearingId, adjournment),
  );
}

export function useDeleteHearing(): UseMutationResult<void, Error, string> {
  return useApiMutation({mutationFn: deleteHearing, isErrorInline: true});
}
