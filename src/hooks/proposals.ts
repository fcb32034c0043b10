import type {UseMutationResult} from '@tanstack/react-query';
import {
  proposeReschedule,
  type AppointmentDetail,
  type AppointmentListItem,
  type ProposalCreate,
} from '../api/generated/client';
import {useStoreAppointment} from './appointments';
import {useApiMutation} from './useApiMutation';

type ProposalFields = Omit<ProposalCreate, 'version'>;

export function useProposeReschedule({
  id,
  version,
}: AppointmentListItem): UseMutationResult<
  AppointmentDetail,
  Error,
  ProposalFields
> {
  return useApiMutation({
    mutationFn: (fields: ProposalFields) =>
      proposeReschedule(id, {version, ...fields}),
    onSuccess: useStoreAppointment(),
    isErrorInline: true,
  });
}
