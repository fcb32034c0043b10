import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import type {RadioRowProps} from './RadioRow';

export function CheckboxRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <View style={[styles.checkbox, isSelected && styles.selected]}>
          {isSelected && (
            <Icon icon={Check} color="onPrimary" size={sizes.iconSmall} />
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = makeStyles(colors => ({
  checkbox: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.control,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
