import type {ReactNode} from 'react';
import {useLeaveWhenNotFound} from '../hooks/useLeaveWhenNotFound';
import {QueryView, type QueryViewProps} from './QueryView';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';

interface QueryScreenProps<Data> extends QueryViewProps<Data> {
  title: string;
  /** Set it when the screen deletes its own record: the 404 that follows is expected. */
  isBeingRemoved?: boolean;
}

/** Shows a titled loading or error screen until `children` has its data, and goes back on a 404. */
export function QueryScreen<Data>({
  title,
  isBeingRemoved = false,
  ...viewProps
}: QueryScreenProps<Data>): ReactNode {
  useLeaveWhenNotFound(isBeingRemoved ? null : viewProps.query.error);

  if (viewProps.query.data !== undefined) {
    return viewProps.children(viewProps.query.data);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView {...viewProps} />
    </Screen>
  );
}
