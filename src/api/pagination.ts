import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';

interface CursorPage {
  nextCursor: string | null;
}

export type CursorQueryOptions<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | null
>;

/** Spread into `infiniteQueryOptions`, after `queryFn`, for a route that takes `cursor`. */
export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: <Page extends CursorPage>(page: Page): string | null =>
    page.nextCursor,
};

export function flattenPages<Item>(
  data: InfiniteData<{items: Item[]}, unknown> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
