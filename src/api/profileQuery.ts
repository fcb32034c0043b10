import {queryOptions, type QueryKey} from '@tanstack/react-query';
import {getProfile} from './generated/client';

/** The signed-in lawyer. Its `approvalStatus` selects the navigator's branch. */
export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: ({signal}) => getProfile({signal}),
});

export function isProfileQuery({queryKey}: {queryKey: QueryKey}): boolean {
  return queryKey[0] === profileQuery.queryKey[0];
}
