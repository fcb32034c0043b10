import {useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import type {Profile} from '../api/generated/client';
import {profileQuery} from '../api/profileQuery';
import {useApiMutation} from './useApiMutation';

/** Fetches the profile on demand, with the pending state and the error toast of a write. */
export function useApprovalCheck(): UseMutationResult<Profile, Error, void> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => queryClient.query({...profileQuery, staleTime: 0}),
  });
}
