import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Columns} from '../../components/Columns';
import {SwitchRow} from '../../components/SwitchRow';
import {useTimeZone} from '../../context/TimeZoneContext';
import {spacing} from '../../theme';
import type {LocalDateTime} from '../../utils/dates';
import {BlockBoundField} from './BlockBoundField';
import {getEndAfterStart} from './blockRange';
import type {BlockForm} from './blockSchema';

const DATE_COLUMN_WIDTH = 120;
const DATE_AND_TIME_COLUMN_WIDTH = 280;

export function BlockRangeFields({
  control,
}: Pick<BlockForm, 'control'>): ReactNode {
  const {t} = useTranslation('blocks');
  const timeZone = useTimeZone();
  const allDay = useController({control, name: 'isAllDay'});
  const start = useController({control, name: 'startsAt'});
  const end = useController({control, name: 'endsAt'});
  const isAllDay = allDay.field.value;

  function changeStart(startsAt: LocalDateTime): void {
    const range = {isAllDay, startsAt, endsAt: end.field.value};
    start.field.onChange(startsAt);
    end.field.onChange(getEndAfterStart(range, timeZone));
  }

  return (
    <>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('allDay')}
          value={isAllDay}
          onValueChange={allDay.field.onChange}
        />
      </View>
      <Columns
        gap={spacing.md}
        minColumnWidth={
          isAllDay ? DATE_COLUMN_WIDTH : DATE_AND_TIME_COLUMN_WIDTH
        }>
        <BlockBoundField
          bound="startsAt"
          isAllDay={isAllDay}
          value={start.field.value}
          error={start.fieldState.error?.message}
          onChange={changeStart}
        />
        <BlockBoundField
          bound="endsAt"
          isAllDay={isAllDay}
          value={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  // The card already pads the row.
  switchRow: {marginVertical: -spacing.md},
});
