/** The part of a query's result that selects a screen's state. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}
