import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import type {ControlledFieldProps} from '../../types/form';
import {addDays, DAYS_PER_WEEK, type LocalDateTime} from '../../utils/dates';
import {capitalize} from '../../utils/text';
import {FreeTimeOptions} from './FreeTimeOptions';
import {LocalStartInputs} from './LocalStartInputs';

interface StartTimeFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  /** Limits the suggested times to those where this appointment fits. */
  appointmentId?: string;
  minimumDate?: string;
}

const SHORTCUT_DAY_COUNTS = [0, 1, 7, 14, 21];

/** Edits a `LocalDateTime`: any date and time, with shortcuts to common dates and free slots. */
export function StartTimeField<Values extends FieldValues, Output>({
  control,
  name,
  appointmentId,
  minimumDate,
}: StartTimeFieldProps<Values, Output>): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'startTime'});
  const {today, formatRelativeDay} = useDateFormatter();
  const {field, fieldState} = useController({control, name});
  const start: LocalDateTime = field.value;
  const setDate = (date: string): void => field.onChange({...start, date});
  const setTime = (time: string): void => field.onChange({...start, time});

  const shortcuts = SHORTCUT_DAY_COUNTS.map(dayCount => {
    const date = addDays(today, dayCount);
    const label =
      dayCount < DAYS_PER_WEEK
        ? capitalize(formatRelativeDay(date))
        : t('inWeeks', {count: dayCount / DAYS_PER_WEEK});
    return {date, label};
  });

  return (
    <Card>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shortcuts}
        contentContainerStyle={styles.shortcutsContent}>
        <ChipGroup label={t('shortcuts')}>
          {shortcuts.map(({date, label}) => (
            <Chip
              key={date}
              label={label}
              isSelected={date === start.date}
              onPress={() => setDate(date)}
            />
          ))}
        </ChipGroup>
      </ScrollView>
      <LocalStartInputs
        start={start}
        onChange={field.onChange}
        error={fieldState.error?.message}
        minimumDate={minimumDate}
      />
      <FreeTimeOptions
        start={start}
        appointmentId={appointmentId}
        onTimeChange={setTime}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the card's edges, without clipping the chips' touch targets.
  shortcuts: {marginHorizontal: -spacing.lg, marginVertical: -spacing.xs},
  shortcutsContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
