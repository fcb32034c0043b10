import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, spacing} from '../theme';
import {Divider} from './Divider';

interface JoinedCardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Makes the rows of a virtualized list look like one `ListGroup`. */
export function JoinedCardRow({
  index,
  rowCount,
  children,
}: JoinedCardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
