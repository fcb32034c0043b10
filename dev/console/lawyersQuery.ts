import {queryOptions} from '@tanstack/react-query';
import {listLawyerAccounts} from '../../src/api/generated/client';
import {fetchAllPages} from './fetchAllPages';

export const lawyersQuery = queryOptions({
  queryKey: ['lawyers'],
  queryFn: () => fetchAllPages(listLawyerAccounts),
});
