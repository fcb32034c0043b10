import {
  queryOptions,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type {Unsubscribe} from '../utils/emitter';
import {getProfile} from './generated/client';

/** The signed-in lawyer. Its `approvalStatus` selects the navigator's branch. */
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: ({signal}) => getProfile({signal}),
});

export function isProfileQuery({queryKey}: {queryKey: QueryKey}): boolean {
  return queryKey[0] === profileQuery.queryKey[0];
}

export function isLawyerApproved(queryClient: QueryClient): boolean {
  return (
    queryClient.getQueryData(profileQuery.queryKey)?.approvalStatus ===
    'approved'
  );
}

export function onProfileFetched(
  queryClient: QueryClient,
  listener: () => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isProfileQuery(event.query)
    ) {
      listener();
    }
  });
}
