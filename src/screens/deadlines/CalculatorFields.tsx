import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineCalendar} from '../../api/generated/client';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {Field} from '../../components/form/Field';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {moment} from '../../utils/moment';
import {getDayCountError, type CalculatorValues} from './calculatorValues';

interface CalculatorFieldsProps {
  values: CalculatorValues;
  calendars: DeadlineCalendar[];
  onChange: (changes: Partial<CalculatorValues>) => void;
}

const EFFECTIVE_AFTER_DAY_COUNTS = [0, 1, 2];

export function CalculatorFields({
  values,
  calendars,
  onChange,
}: CalculatorFieldsProps): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'calculator'});
  const {language} = useDateFormatter();

  const calendarOptions = calendars.map(({key, legalSource, holidays}) => {
    const holidayDates = holidays.map(({month, day}) =>
      moment
        .utc({month: month - 1, day})
        .locale(language)
        .format(t('holidayPattern')),
    );
    return {
      value: key,
      label: legalSource ?? t(`calendars.${key}`),
      description: [t('skipsWeekends'), ...holidayDates].join(', '),
    };
  });

  return (
    <>
      <Columns gap={spacing.md} minColumnWidth={136}>
        <DateTimeField
          mode="date"
          label={t('noticeDate')}
          placeholder={t('datePlaceholder')}
          value={values.noticeDate}
          onChange={noticeDate => onChange({noticeDate})}
        />
        <TextField
          label={t('dayCount')}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          error={getDayCountError(values.dayCount)}
          value={values.dayCount}
          onChangeText={dayCount => onChange({dayCount})}
        />
      </Columns>
      <Field label={t('effectiveAfter')}>
        <ChipGroup label={t('effectiveAfter')}>
          {EFFECTIVE_AFTER_DAY_COUNTS.map(count => (
            <Chip
              key={count}
              label={t('effectiveAfterDays', {count})}
              isSelected={count === values.effectiveAfterDays}
              onPress={() => onChange({effectiveAfterDays: count})}
            />
          ))}
        </ChipGroup>
      </Field>
      <SelectField
        label={t('calendar')}
        options={calendarOptions}
        value={values.calendar}
        onChange={calendar => onChange({calendar})}
      />
    </>
  );
}
