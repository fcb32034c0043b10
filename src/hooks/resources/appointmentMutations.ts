import type {UseMutationResult} from '@tanstack/react-query';
import {
  cancelAppointment,
  completeAppointment,
  createAppointment,
  markNoShow,
  moveAppointment,
  proposeReschedule,
  updateAppointment,
  withdrawProposal,
  type AppointmentCancellation,
  type AppointmentCompletion,
  type AppointmentCreate,
  type AppointmentDetail,
  type AppointmentListItem,
  type AppointmentMove,
  type AppointmentUpdate,
  type ProposalCreate,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';
import {useStoreAppointment} from './appointments';

// Every write starts from a sheet or a form, which shows its error.

type AppointmentMutation<Variables = void> = UseMutationResult<
  AppointmentDetail,
  Error,
  Variables
>;

/** A request body without `version`, which the hook takes from its appointment. */
type Unversioned<Body> = Omit<Body, 'version'>;

function useAppointmentMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<AppointmentDetail>,
): AppointmentMutation<Variables> {
  return useApiMutation({
    mutationFn,
    onSuccess: useStoreAppointment(),
    isErrorInline: true,
  });
}

export function useCreateAppointment(): AppointmentMutation<AppointmentCreate> {
  return useAppointmentMutation(createAppointment);
}

export function useUpdateAppointment({
  id,
}: AppointmentListItem): AppointmentMutation<AppointmentUpdate> {
  return useAppointmentMutation(body => updateAppointment(id, body));
}

export function useCompleteAppointment({
  id,
  version,
}: AppointmentListItem): AppointmentMutation<
  Unversioned<AppointmentCompletion>
> {
  return useAppointmentMutation(body =>
    completeAppointment(id, {...body, version}),
  );
}

export function useCancelAppointment({
  id,
  version,
}: AppointmentListItem): AppointmentMutation<
  Unversioned<AppointmentCancellation>
> {
  return useAppointmentMutation(body =>
    cancelAppointment(id, {...body, version}),
  );
}

export function useMoveAppointment({
  id,
  version,
}: AppointmentListItem): AppointmentMutation<Unversioned<AppointmentMove>> {
  return useAppointmentMutation(body =>
    moveAppointment(id, {...body, version}),
  );
}

export function useRecordNoShow({
  id,
  version,
}: AppointmentListItem): AppointmentMutation {
  return useAppointmentMutation(() => markNoShow(id, {version}));
}

export function useProposeReschedule({
  id,
  version,
}: AppointmentListItem): AppointmentMutation<Unversioned<ProposalCreate>> {
  return useAppointmentMutation(body =>
    proposeReschedule(id, {...body, version}),
  );
}

export function useWithdrawProposal({
  id,
}: AppointmentListItem): AppointmentMutation {
  return useAppointmentMutation(() => withdrawProposal(id));
}
