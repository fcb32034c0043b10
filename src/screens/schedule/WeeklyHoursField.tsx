import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScheduleRule} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {FieldError} from '../../components/form/FieldError';
import {ListGroup} from '../../components/ListGroup';
import type {ScheduleForm} from './scheduleSchema';
import {useWeekdayName} from './useWeekdayName';
import {WeekdayRanges} from './WeekdayRanges';
import {WeekdayRow} from './WeekdayRow';
import {
  disableWeekday,
  enableWeekday,
  formatRanges,
  getWeekdayRules,
  OFFICE_RANGES,
  OFFICE_WEEK_RULES,
  WEEKDAYS,
} from './weeklyRules';

export function WeeklyHoursField({form}: {form: ScheduleForm}): ReactNode {
  const {t} = useTranslation('schedule');
  const getWeekdayName = useWeekdayName();
  const {field, formState} = useController({
    control: form.control,
    name: 'rules',
  });
  const rules = field.value;
  const errors = formState.errors.rules;
  const [expandedWeekday, setExpandedWeekday] = useState(() =>
    WEEKDAYS.find(weekday => getWeekdayRules(rules, weekday).length > 0),
  );

  function changeRules(changedRules: ScheduleRule[]): void {
    field.onChange(changedRules);
    // An overlap shows as soon as it is entered, while its row is still on screen.
    void form.trigger('rules');
  }

  function getError(rule: ScheduleRule): string | undefined {
    const error = errors?.[rules.indexOf(rule)];
    return (error?.end ?? error?.start ?? error)?.message;
  }

  function renderWeekday(weekday: number): ReactNode {
    const weekdayRules = getWeekdayRules(rules, weekday);
    const isEnabled = weekdayRules.length > 0;
    const isExpanded =
      isEnabled && (weekday === expandedWeekday || weekdayRules.some(getError));

    function toggleEnabled(): void {
      const update = isEnabled ? disableWeekday : enableWeekday;
      changeRules(update(rules, weekday));
    }

    return (
      <WeekdayRow
        key={weekday}
        name={getWeekdayName(weekday)}
        summary={isEnabled ? formatRanges(weekdayRules) : t('hours.closed')}
        isEnabled={isEnabled}
        isExpanded={isExpanded}
        onEnabledChange={() => {
          toggleEnabled();
          setExpandedWeekday(expandedWeekday ?? weekday);
        }}
        onPress={() => {
          if (!isEnabled) {
            toggleEnabled();
          }
          setExpandedWeekday(isExpanded ? undefined : weekday);
        }}>
        <WeekdayRanges
          weekday={weekday}
          rules={rules}
          slotMinutes={form.watch('slotMinutes')}
          getError={getError}
          onChange={changeRules}
        />
      </WeekdayRow>
    );
  }

  return (
    <>
      {rules.length === 0 && (
        <Banner
          tone="primary"
          icon={WandSparkles}
          message={t('hours.suggestion', {ranges: formatRanges(OFFICE_RANGES)})}
          action={{
            label: t('hours.useSuggestion'),
            onPress: () => changeRules(OFFICE_WEEK_RULES),
          }}
        />
      )}
      <FieldError message={errors?.message} />
      <ListGroup>{WEEKDAYS.map(renderWeekday)}</ListGroup>
    </>
  );
}
