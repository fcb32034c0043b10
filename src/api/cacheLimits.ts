import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import {isProfileQuery} from './profileQuery';

type DehydratedQuery = DehydratedState['queries'][number];

const MAX_PERSISTED_PAGE_COUNT = 2;

/** Limits in JSON characters. Details have their own, so that long notes cannot evict a list. */
export const MAX_LISTS_LENGTH = 500_000;
export const MAX_DETAILS_LENGTH = 500_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function isDetailQuery({queryKey}: DehydratedQuery): boolean {
  return queryKey[1] === 'detail';
}

function limitPages(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  if (!isInfiniteData(data)) {
    return query;
  }
  const pages = data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT);
  return {...query, state: {...query.state, data: {pages, pageParams}}};
}

function selectNewestQueries(
  queries: DehydratedQuery[],
  maxLength: number,
): DehydratedQuery[] {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectedQueries: DehydratedQuery[] = [];
  let remainingLength = maxLength;
  for (const query of newestFirst) {
    const {length} = JSON.stringify(query);
    if (length <= remainingLength) {
      selectedQueries.push(query);
      remainingLength -= length;
    }
  }
  return selectedQueries;
}

/** Keeps the profile, and the most recently fetched lists and details that fit the limits. */
export function limitPersistedQueries(
  queries: DehydratedQuery[],
): DehydratedQuery[] {
  const details = queries.filter(isDetailQuery).map(limitPages);
  const lists = queries
    .filter(query => !isDetailQuery(query) && !isProfileQuery(query))
    .map(limitPages);
  return [
    ...queries.filter(isProfileQuery),
    ...selectNewestQueries(lists, MAX_LISTS_LENGTH),
    ...selectNewestQueries(details, MAX_DETAILS_LENGTH),
  ];
}
