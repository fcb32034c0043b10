import type {ReactNode} from 'react';
import {useConnectivity} from '../context/ConnectivityContext';
import type {QueryResult} from '../types/query';
import {ErrorState} from './ErrorState';

export interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Names what failed to load, such as "We couldn't load the appointment". */
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Maps a query to its state. Cached data always wins over an error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton,
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactNode {
  const {isOnline} = useConnectivity();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error || !isOnline) {
    return (
      <ErrorState
        title={errorTitle}
        error={query.error}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
