import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppointmentMode} from '../../api/generated/client';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/form/Field';
import {toggleItem} from '../../utils/arrays';
import type {ScheduleForm} from './scheduleSchema';

export function ModesField({
  control,
}: Pick<ScheduleForm, 'control'>): ReactNode {
  const {t} = useTranslation(['schedule', 'common']);
  const {field, fieldState} = useController({control, name: 'modes'});

  return (
    <Field label={t('modes')} error={fieldState.error?.message}>
      <ChipGroup role="group" label={t('modes')}>
        {Object.values(AppointmentMode).map(mode => (
          <Chip
            key={mode}
            role="checkbox"
            label={t(`common:modes.${mode}`)}
            isSelected={field.value.includes(mode)}
            onPress={() => field.onChange(toggleItem(field.value, mode))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
