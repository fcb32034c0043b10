import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {useAppTheme} from '../../context/AppThemeContext';
import type {DateTimeDialogProps} from '../types';
import {fromPickerValue, toPickerOptions} from './pickerValue';

// UIDatePicker derives its hour cycle from the locale and has no option for it.
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

export function IosDateTimeDialog(props: DateTimeDialogProps): ReactNode {
  const {isVisible, mode, title, onConfirm, onDismiss} = props;
  const {t, i18n} = useTranslation();
  const {colors} = useAppTheme();
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const value = draftValue ?? props.value;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onDismiss}
      onHidden={() => setDraftValue(null)}
      footer={
        <Button label={t('actions.done')} onPress={() => onConfirm(value)} />
      }>
      <NativeDateTimePicker
        {...toPickerOptions({...props, value})}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={
          mode === 'date' ? `${i18n.language}-MX` : LOCALE_WITH_24_HOUR_CLOCK
        }
        accentColor={colors.primary}
        onValueChange={(_event, instant) =>
          setDraftValue(fromPickerValue(mode, instant))
        }
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
