import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, sizes} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

export interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({isSelected, ...rowProps}: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<View style={[styles.radio, isSelected && styles.selected]} />}
      {...rowProps}
    />
  );
}

const useStyles = makeStyles(colors => ({
  radio: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.control,
  },
  selected: {borderWidth: 7, borderColor: colors.primary},
}));
