import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {Field} from '../../components/form/Field';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {LocalDateTime} from '../../utils/dates';

interface BlockBoundFieldProps {
  bound: 'startsAt' | 'endsAt';
  isAllDay: boolean;
  value: LocalDateTime;
  error?: string;
  onChange: (value: LocalDateTime) => void;
}

/** The date, and the time unless the block is all day, at which a block starts or ends. */
export function BlockBoundField({
  bound,
  isAllDay,
  value,
  error,
  onChange,
}: BlockBoundFieldProps): ReactNode {
  const {t} = useTranslation('blocks');
  const {today} = useDateFormatter();
  const fieldProps = {isLabelHidden: true, isInvalid: error !== undefined};

  return (
    <Field label={t(`form.${bound}.label`)} error={error}>
      <Columns minColumnWidth={120}>
        <DateTimeField
          {...fieldProps}
          mode="date"
          label={t(`form.${bound}.date`)}
          minimumDate={today}
          value={value.date}
          onChange={date => onChange({...value, date})}
        />
        {!isAllDay && (
          <DateTimeField
            {...fieldProps}
            mode="time"
            minuteInterval={5}
            label={t(`form.${bound}.time`)}
            value={value.time}
            onChange={time => onChange({...value, time})}
          />
        )}
      </Columns>
    </Field>
  );
}
