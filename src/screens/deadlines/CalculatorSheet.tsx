import Calculator from 'lucide-react-native/icons/calculator';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineCalculation} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryView} from '../../components/QueryView';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {
  getCurrentDueDate,
  useCalculatedDeadline,
  useCalculatorSettings,
} from '../../hooks/resources/deadlineCalculator';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {maxFontScale} from '../../theme';
import {toggleItem} from '../../utils/arrays';
import {CalculationResult} from './CalculationResult';
import {CalculatorFields} from './CalculatorFields';
import {
  buildCalculatorValues,
  parseCalculation,
  type CalculatorValues,
} from './calculatorValues';

interface CalculatorSheetProps extends SheetProps {
  caseId: string;
  initialCalculation: DeadlineCalculation | null;
  onConfirm: (calculation: DeadlineCalculation, dueDate: string) => void;
}

/** Counts a deadline. The result reaches the form only when the lawyer confirms it. */
export function CalculatorSheet({
  caseId,
  initialCalculation,
  onConfirm,
  ...sheetProps
}: CalculatorSheetProps): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'calculator'});
  const {formatCalendarDate} = useDateFormatter();
  const settingsQuery = useCalculatorSettings(caseId);
  const [editedValues, setEditedValues] = useState<CalculatorValues>();
  const calculation = editedValues
    ? parseCalculation(editedValues)
    : initialCalculation;
  const resultQuery = useCalculatedDeadline(calculation);
  const dueDate = getCurrentDueDate(resultQuery);

  function confirmDueDate(): void {
    if (calculation && dueDate) {
      onConfirm(calculation, dueDate);
      sheetProps.onClose();
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('title')}
      layout="list"
      footer={
        <>
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={maxFontScale.navigation}>
            {t('disclaimer')}
          </AppText>
          <Button
            label={
              dueDate
                ? t('confirmDate', {date: formatCalendarDate(dueDate)})
                : t('confirm')
            }
            disabled={!dueDate}
            onPress={confirmDueDate}
          />
        </>
      }>
      <QueryView
        query={settingsQuery}
        skeleton={<FormSkeleton fieldCounts={[3]} />}
        errorTitle={t('errorTitle')}>
        {({calendars, courtCalendar}) => {
          const values =
            editedValues ??
            buildCalculatorValues(courtCalendar, initialCalculation);
          const changeValues = (changes: Partial<CalculatorValues>): void =>
            setEditedValues({...values, ...changes});
          return (
            <ScreenScrollView>
              <CalculatorFields
                values={values}
                calendars={calendars}
                onChange={changeValues}
              />
              <Divider />
              {calculation ? (
                <CalculationResult
                  query={resultQuery}
                  onToggleDate={date =>
                    changeValues({
                      nonBusinessDates: toggleItem(
                        values.nonBusinessDates,
                        date,
                      ),
                    })
                  }
                />
              ) : (
                <Banner
                  tone="primary"
                  icon={Calculator}
                  message={t('incomplete')}
                />
              )}
            </ScreenScrollView>
          );
        }}
      </QueryView>
      <Divider />
    </BottomSheet>
  );
}
