import {useQueries} from '@tanstack/react-query';
import type {AppointmentListItem} from '../api/generated/client';
import {buildAppointmentDetailQuery} from './resources/appointments';

/**
 * Updates the `conflicts` of a refusal from the cache, and drops those that the lawyer has since
 * canceled or moved. It sends no request.
 */
export function useUnresolvedConflicts(
  conflicts: AppointmentListItem[],
): AppointmentListItem[] {
  const detailQueries = useQueries({
    queries: conflicts.map(({id}) => ({
      ...buildAppointmentDetailQuery(id),
      enabled: false,
    })),
  });

  return conflicts.flatMap((conflict, index) => {
    const detail = detailQueries[index].data;
    if (!detail || detail.version <= conflict.version) {
      return conflict;
    }
    const isResolved =
      detail.status !== 'pending' || detail.startsAt !== conflict.startsAt;
    return isResolved ? [] : detail;
  });
}
