import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScheduleRule} from '../../api/generated/client';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {DividedRows} from '../../components/DividedRows';
import {toggleItem} from '../../utils/arrays';
import {useWeekdayName} from './useWeekdayName';
import {
  formatRanges,
  getWeekdayRules,
  WEEKDAYS,
  WORKING_WEEKDAYS,
} from './weeklyRules';

interface CopyWeekdaySheetProps extends SheetProps {
  weekday: number;
  rules: ScheduleRule[];
  onCopy: (targetWeekdays: number[]) => void;
}

export function CopyWeekdaySheet({
  weekday,
  rules,
  onCopy,
  ...sheetProps
}: CopyWeekdaySheetProps): ReactNode {
  const {t} = useTranslation('schedule');
  const getWeekdayName = useWeekdayName();
  const isOtherWeekday = (candidate: number) => candidate !== weekday;
  const [targets, setTargets] = useState(
    WORKING_WEEKDAYS.includes(weekday)
      ? WORKING_WEEKDAYS.filter(isOtherWeekday)
      : [],
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('copy.title')}
      subtitle={formatRanges(getWeekdayRules(rules, weekday))}
      footer={
        <Button
          label={t('copy.confirm', {count: targets.length})}
          disabled={targets.length === 0}
          onPress={() => {
            onCopy(targets);
            sheetProps.onClose();
          }}
        />
      }>
      <DividedRows>
        {WEEKDAYS.filter(isOtherWeekday).map(target => (
          <CheckboxRow
            key={target}
            title={getWeekdayName(target)}
            isSelected={targets.includes(target)}
            onPress={() => setTargets(toggleItem(targets, target))}
          />
        ))}
      </DividedRows>
    </BottomSheet>
  );
}
