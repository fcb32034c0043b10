import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PracticeArea} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {FormSelectField} from '../../components/form/FormSelectField';
import {FormTextField} from '../../components/form/FormTextField';
import {SectionHeader} from '../../components/SectionHeader';
import {useLawyer} from '../../context/AuthContext';
import {useConflictsOfInterest} from '../../hooks/resources/conflictsOfInterest';
import type {AppForm} from '../../hooks/useAppForm';
import type {CaseOutput, CaseValues} from './caseSchema';
import {ConflictingClientsBanner} from './ConflictingClientsBanner';

const nextFieldProps = {
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function CaseFields({
  form,
}: {
  form: AppForm<CaseValues, CaseOutput>;
}): ReactNode {
  const {t} = useTranslation(['cases', 'profile']);
  const {control, setFocus} = form;
  const {clients} = useConflictsOfInterest(
    useWatch({control, name: 'opposingParty'}),
  );
  // The lawyer's own areas come first.
  const areas = new Set([
    ...useLawyer().practiceAreas,
    ...Object.values(PracticeArea),
  ]);
  const areaOptions = [
    {value: null, label: t('form.noPracticeArea')},
    ...[...areas].map(value => ({
      value,
      label: t(`profile:practiceAreas.${value}`),
    })),
  ];

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('fields.title')}
          placeholder={t('form.titlePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
        <FormSelectField
          control={control}
          name="practiceArea"
          label={t('fields.practiceArea')}
          options={areaOptions}
        />
      </Card>
      <SectionHeader
        title={t('form.courtSection')}
        caption={t('form.optional')}
      />
      <Card>
        <FormTextField
          {...nextFieldProps}
          control={control}
          name="docketNumber"
          label={t('fields.docketNumber')}
          placeholder={t('form.docketNumberPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => setFocus('court')}
        />
        <FormTextField
          {...nextFieldProps}
          control={control}
          name="court"
          label={t('fields.court')}
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('opposingParty')}
        />
        <FormTextField
          control={control}
          name="opposingParty"
          label={t('fields.opposingParty')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <ConflictingClientsBanner clients={clients} />
      </Card>
    </>
  );
}
