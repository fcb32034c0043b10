import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInputProps} from 'react-native';
import {makeStyles, radius, sizes, spacing} from '../theme';
import {AppTextInput} from './form/AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation();
  const {value, onChangeText, placeholder} = inputProps;

  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  input: {minHeight: sizes.touchTarget},
}));
