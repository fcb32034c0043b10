import BellRing from 'lucide-react-native/icons/bell-ring';
import Calculator from 'lucide-react-native/icons/calculator';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormTextField} from '../../components/form/FormTextField';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useSheet} from '../../hooks/useSheet';
import {CalculationMismatchBanner} from './CalculationMismatchBanner';
import {CalculatorSheet} from './CalculatorSheet';
import type {DeadlineValues} from './deadlineSchema';

interface DeadlineFieldsProps {
  caseFile: CaseDetail;
  control: Control<DeadlineValues, unknown, DeadlineValues>;
}

export function DeadlineFields({
  caseFile,
  control,
}: DeadlineFieldsProps): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'form'});
  const {today} = useDateFormatter();
  const calculatorSheet = useSheet();
  const {field: dueDateField, fieldState: dueDateState} = useController({
    control,
    name: 'dueDate',
  });
  const {field: calculationField} = useController({
    control,
    name: 'calculation',
  });
  const dueDate = dueDateField.value;
  const calculation = calculationField.value;

  return (
    <>
      <SectionHeader
        title={caseFile.title}
        caption={caseFile.client.fullName}
      />
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
        <DateTimeField
          mode="date"
          label={t('dueDate')}
          placeholder={t('dueDatePlaceholder')}
          hint={dueDate !== '' && dueDate < today ? t('pastDate') : undefined}
          error={dueDateState.error?.message}
          value={dueDate}
          onChange={dueDateField.onChange}
        />
        {caseFile.practiceArea === 'criminal' ? (
          <Banner
            tone="warning"
            icon={Scale}
            title={t('criminalTitle')}
            message={t('criminalMessage')}
          />
        ) : (
          <>
            <CalculationMismatchBanner
              calculation={calculation}
              dueDate={dueDate}
            />
            <Button
              variant="secondary"
              icon={Calculator}
              label={t(calculation ? 'reviewCalculation' : 'calculate')}
              onPress={calculatorSheet.open}
            />
            <CalculatorSheet
              {...calculatorSheet.props}
              caseId={caseFile.id}
              initialCalculation={calculation}
              onConfirm={(confirmedCalculation, calculatedDate) => {
                calculationField.onChange(confirmedCalculation);
                dueDateField.onChange(calculatedDate);
              }}
            />
          </>
        )}
      </Card>
      <Banner tone="neutral" icon={BellRing} message={t('reminders')} />
    </>
  );
}
