import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Divider} from './Divider';

/** Puts a divider between its children. `ListGroup` is the same inside a card. */
export function DividedRows({children, ...viewProps}: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
