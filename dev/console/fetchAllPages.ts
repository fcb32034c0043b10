type FetchPage<Item> = (params: {
  cursor?: string;
}) => Promise<{items: Item[]; nextCursor: string | null}>;

export async function fetchAllPages<Item>(
  fetchPage: FetchPage<Item>,
  cursor?: string,
): Promise<Item[]> {
  const {items, nextCursor} = await fetchPage({cursor});
  return nextCursor === null
    ? items
    : [...items, ...(await fetchAllPages(fetchPage, nextCursor))];
}
