import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {SlotBox} from '../availability/SlotBox';
import {SlotGrid} from '../availability/SlotGrid';

interface DaySlotOptionsProps {
  slots: Slot[];
  /** The `startsAt` of the selected slot. */
  value: string;
  onChange: (startsAt: string) => void;
}

/** A Mexican office's morning lasts until lunch. */
const AFTERNOON_START = '14:00';

export function DaySlotOptions({
  slots,
  value,
  onChange,
}: DaySlotOptionsProps): ReactNode {
  const {t} = useTranslation('reschedule');
  const {formatTime} = useDateFormatter();
  const isMorning = (slot: Slot) => formatTime(slot.startsAt) < AFTERNOON_START;
  const groups = [
    {label: t('picker.morning'), options: slots.filter(isMorning)},
    {
      label: t('picker.afternoon'),
      options: slots.filter(slot => !isMorning(slot)),
    },
  ].filter(group => group.options.length > 0);

  return (
    <Card>
      {groups.map(({label, options}) => (
        <View
          key={label}
          role="radiogroup"
          aria-label={label}
          style={styles.group}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <SlotGrid>
            {options.map(({startsAt}) => (
              <SlotBox
                key={startsAt}
                role="radio"
                aria-checked={startsAt === value}
                label={formatTime(startsAt)}
                appearance={startsAt === value ? 'filled' : 'outlined'}
                onPress={() => onChange(startsAt)}
              />
            ))}
          </SlotGrid>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.sm}});
