import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createPayment,
  deletePayment,
  getPayment,
  updatePayment,
  type PaymentItem,
  type PaymentCreate,
  type PaymentUpdate,
} from '../../api/generated/client';
import {useApiMutation} from '../useApiMutation';

function buildPaymentQuery(paymentId: string) {
  return queryOptions({
    queryKey: ['payments', 'detail', paymentId],
    queryFn: ({signal}) => getPayment(paymentId, {signal}),
  });
}

export function usePayment(paymentId: string): UseQueryResult<PaymentItem> {
  return useQuery(buildPaymentQuery(paymentId));
}

export function useCreatePayment(): UseMutationResult<
  PaymentItem,
  Error,
  PaymentCreate
> {
  return useApiMutation({mutationFn: createPayment, isErrorInline: true});
}

export function useUpdatePayment(
  paymentId: string,
): UseMutationResult<PaymentItem, Error, PaymentUpdate> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (update: PaymentUpdate) => updatePayment(paymentId, update),
    onSuccess: payment =>
      queryClient.setQueryData(buildPaymentQuery(paymentId).queryKey, payment),
    isErrorInline: true,
  });
}

export function useDeletePayment(): UseMutationResult<void, Error, string> {
  return useApiMutation({mutationFn: deletePayment, isErrorInline: true});
}
