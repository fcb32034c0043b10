import type {UseMutationResult} from '@tanstack/react-query';
import {
  reportClient,
  type Report,
  type ReportCreate,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';

export function useReportClient(
  appointmentId: string,
): UseMutationResult<Report, Error, ReportCreate> {
  return useApiMutation({
    mutationFn: (report: ReportCreate) => reportClient(appointmentId, report),
    isErrorInline: true,
  });
}
