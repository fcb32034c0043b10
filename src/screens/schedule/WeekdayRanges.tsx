import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScheduleRule} from '../../api/generated/client';
import {TextLink} from '../../components/TextLink';
import {useSheet} from '../../hooks/useSheet';
import {spacing} from '../../theme';
import {CopyWeekdaySheet} from './CopyWeekdaySheet';
import {RangeRow} from './RangeRow';
import {addRange, copyWeekday, getWeekdayRules} from './weeklyRules';

interface WeekdayRangesProps {
  weekday: number;
  /** The rules of the whole week. */
  rules: ScheduleRule[];
  slotMinutes: number;
  getError: (rule: ScheduleRule) => string | undefined;
  onChange: (rules: ScheduleRule[]) => void;
}

export function WeekdayRanges({
  weekday,
  rules,
  slotMinutes,
  getError,
  onChange,
}: WeekdayRangesProps): ReactNode {
  const {t} = useTranslation('schedule');
  const copySheet = useSheet();

  return (
    <View style={styles.container}>
      {getWeekdayRules(rules, weekday).map((rule, index) => (
        <RangeRow
          key={index}
          rule={rule}
          slotMinutes={slotMinutes}
          error={getError(rule)}
          onChange={changedRule =>
            onChange(rules.map(other => (other === rule ? changedRule : other)))
          }
          onRemove={() => onChange(rules.filter(other => other !== rule))}
        />
      ))}
      <View style={styles.actions}>
        <TextLink
          icon={Plus}
          label={t('hours.addRange')}
          onPress={() => onChange(addRange(rules, weekday))}
        />
        <TextLink icon={Copy} label={t('copy.open')} onPress={copySheet.open} />
      </View>
      <CopyWeekdaySheet
        {...copySheet.props}
        weekday={weekday}
        rules={rules}
        onCopy={targets => onChange(copyWeekday(rules, weekday, targets))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingBottom: spacing.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
});
