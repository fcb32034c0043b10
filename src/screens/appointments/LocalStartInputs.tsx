import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldError} from '../../components/form/FieldError';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {spacing} from '../../theme';
import type {LocalDateTime} from '../../utils/dates';

interface LocalStartInputsProps {
  start: LocalDateTime;
  onChange: (start: LocalDateTime) => void;
  error?: string;
  minimumDate?: string;
}

/** A date field and a time field that share one error. */
export function LocalStartInputs({
  start,
  onChange,
  error,
  minimumDate,
}: LocalStartInputsProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'startTime'});
  const isInvalid = error !== undefined;

  return (
    <>
      <Columns gap={spacing.md} minColumnWidth={120}>
        <DateTimeField
          mode="date"
          label={t('date')}
          placeholder={t('timePlaceholder')}
          minimumDate={minimumDate}
          isInvalid={isInvalid && start.date === ''}
          value={start.date}
          onChange={date => onChange({...start, date})}
        />
        <DateTimeField
          mode="time"
          label={t('time')}
          placeholder={t('timePlaceholder')}
          minuteInterval={5}
          isInvalid={isInvalid && start.date !== ''}
          value={start.time}
          onChange={time => onChange({...start, time})}
        />
      </Columns>
      <FieldError message={error} />
      <TimeZoneNotice />
    </>
  );
}
