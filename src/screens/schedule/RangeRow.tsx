import Info from 'lucide-react-native/icons/info';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScheduleRule} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldError} from '../../components/form/FieldError';
import {IconButton} from '../../components/IconButton';
import {IconLabel} from '../../components/IconLabel';
import {spacing} from '../../theme';
import {useWeekdayName} from './useWeekdayName';
import {END_OF_DAY, getRangeMinutes} from './weeklyRules';

interface RangeRowProps {
  rule: ScheduleRule;
  slotMinutes: number;
  error?: string;
  onChange: (rule: ScheduleRule) => void;
  onRemove: () => void;
}

/** System pickers have no 24:00, so this value stands for it in an end field. */
const MIDNIGHT = '00:00';

export function RangeRow({
  rule,
  slotMinutes,
  error,
  onChange,
  onRemove,
}: RangeRowProps): ReactNode {
  const {t} = useTranslation('schedule');
  const weekday = useWeekdayName()(rule.weekday);
  const fieldProps = {
    mode: 'time',
    minuteInterval: 5,
    icon: undefined,
    align: 'center',
    isLabelHidden: true,
    isInvalid: error !== undefined,
  } as const;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.field}>
          <DateTimeField
            {...fieldProps}
            label={t('hours.start', {weekday})}
            value={rule.start}
            onChange={start => onChange({...rule, start})}
          />
        </View>
        <AppText color="textMuted">{t('hours.rangeSeparator')}</AppText>
        <View style={styles.field}>
          <DateTimeField
            {...fieldProps}
            label={t('hours.end', {weekday})}
            value={rule.end === END_OF_DAY ? MIDNIGHT : rule.end}
            onChange={end =>
              onChange({...rule, end: end === MIDNIGHT ? END_OF_DAY : end})
            }
          />
        </View>
        <IconButton
          icon={Trash2}
          label={t('hours.removeRange', {...rule, weekday})}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} />
      {!error && getRangeMinutes(rule) < slotMinutes && (
        <IconLabel
          icon={Info}
          color="warning"
          label={t('hours.tooShort', {slotMinutes})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  field: {flexGrow: 1},
});
