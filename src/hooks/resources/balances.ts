import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getAppointmentBalance,
  getCaseBalance,
  updateUnpaidMark,
  updateCase,
  type Balance,
  type UnpaidMarkUpdate,
  type CaseDetail,
  type CaseUpdate,
} from '../../api/generated/client';
import type {PaymentTarget} from '../../types/money';
import {useApiMutation} from '../useApiMutation';

type AgreedFeeUpdate = Pick<CaseUpdate, 'version' | 'agreedFeeCentavos'>;

export function buildBalanceQuery(
  target: PaymentTarget,
): UseQueryOptions<Balance> {
  return {
    queryKey: ['balances', 'detail', target],
    queryFn: ({signal}) =>
      'caseId' in target
        ? getCaseBalance(target.caseId, {signal})
        : getAppointmentBalance(target.appointmentId, {signal}),
  };
}

export function useBalance(target: PaymentTarget): UseQueryResult<Balance> {
  return useQuery(buildBalanceQuery(target));
}

export function useUpdateUnpaidMark(
  appointmentId: string,
): UseMutationResult<Balance, Error, UnpaidMarkUpdate> {
  const queryClient = useQueryClient();
  const {queryKey} = buildBalanceQuery({appointmentId});
  return useApiMutation({
    mutationFn: (update: UnpaidMarkUpdate) =>
      updateUnpaidMark(appointmentId, update),
    onSuccess: balance => queryClient.setQueryData(queryKey, balance),
  });
}

export function useUpdateAgreedFee(
  caseId: string,
): UseMutationResult<CaseDetail, Error, AgreedFeeUpdate> {
  return useApiMutation({
    mutationFn: (update: AgreedFeeUpdate) => updateCase(caseId, update),
    isErrorInline: true,
  });
}
