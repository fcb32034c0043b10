import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {PickerField} from '../../components/form/PickerField';
import {useSheet} from '../../hooks/useSheet';
import type {ControlledFieldProps} from '../../types/form';
import {toggleItem} from '../../utils/arrays';
import {capitalize} from '../../utils/text';

interface MultiSelectFieldProps<
  Values extends FieldValues,
  Output,
  Choice,
> extends ControlledFieldProps<Values, Output> {
  label: string;
  choices: readonly Choice[];
  getChoiceLabel: (choice: Choice) => string;
}

export function MultiSelectField<
  Values extends FieldValues,
  Output,
  Choice extends string,
>({
  control,
  name,
  label,
  choices,
  getChoiceLabel,
}: MultiSelectFieldProps<Values, Output, Choice>): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const {field, fieldState} = useController({control, name});
  const sheet = useSheet();
  const selectedChoices: Choice[] = field.value;
  const selectedLabels = selectedChoices.map(getChoiceLabel).join(', ');
  const count = selectedChoices.length;

  return (
    <>
      <PickerField
        label={label}
        valueLabel={count > 0 ? capitalize(selectedLabels) : undefined}
        placeholder={t('editor.choose')}
        trailingIcon={ChevronDown}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <BottomSheet
        {...sheet.props}
        title={label}
        subtitle={
          count > 0 ? t('editor.selectedCount', {count}) : t('editor.choose')
        }
        footer={
          <Button label={t('common:actions.done')} onPress={sheet.close} />
        }>
        <ChipGroup role="group" label={label}>
          {choices.map(choice => (
            <Chip
              key={choice}
              role="checkbox"
              label={capitalize(getChoiceLabel(choice))}
              isSelected={selectedChoices.includes(choice)}
              onPress={() =>
                field.onChange(toggleItem(selectedChoices, choice))
              }
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </>
  );
}
