import type {ReactNode} from 'react';
import {QueryView, type QueryViewProps} from './QueryView';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';

/** Shows a titled loading or error screen until `children`, usually a `FormScreen`, has its data. */
export function QueryScreen<Data>({
  title,
  ...viewProps
}: QueryViewProps<Data> & {title: string}): ReactNode {
  if (viewProps.query.data !== undefined) {
    return viewProps.children(viewProps.query.data);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView {...viewProps} />
    </Screen>
  );
}
