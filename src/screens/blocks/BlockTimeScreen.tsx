import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/FormTextField';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useAdapters} from '../../context/AdaptersContext';
import {useCreateBlock} from '../../hooks/resources/blocks';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {BlockConflicts} from './BlockConflicts';
import {BlockLinks} from './BlockLinks';
import {buildInitialRange, toInstantRange} from './blockRange';
import {BlockRangeFields} from './BlockRangeFields';
import {blockSchema} from './blockSchema';

export function BlockTimeScreen({
  navigation,
  route,
}: AppScreenProps<'BlockTime'>): ReactNode {
  const {t} = useTranslation('blocks');
  const {today, timeZone} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const {mutateAsync: createBlock, error, variables} = useCreateBlock();
  const form = useAppForm({
    schema: blockSchema,
    defaultValues: {
      ...buildInitialRange(route.params ?? {}, today, timeZone),
      reason: '',
    },
    onSubmit: ({reason, ...range}) => {
      // The keyboard would cover the list of conflicts.
      Keyboard.dismiss();
      return createBlock({id, reason, ...toInstantRange(range, timeZone)});
    },
    onSuccess: () => {
      showToast(t('form.saved'));
      navigation.goBack();
    },
  });
  const hasConflicts = hasErrorCode(error, 'block_conflict');
  const {startsAt, endsAt} = toInstantRange(form.watch(), timeZone);
  const isSubmittedRange =
    variables?.startsAt === startsAt && variables.endsAt === endsAt;

  return (
    <FormScreen
      title={t('form.title')}
      // `BlockConflicts` has its own banner.
      form={hasConflicts ? {...form, submitError: undefined} : form}
      submitLabel={t('form.submit')}>
      <Card>
        <BlockRangeFields control={form.control} />
        <FormTextField
          control={form.control}
          name="reason"
          label={t('form.reason')}
          placeholder={t('form.reasonPlaceholder')}
          returnKeyType="done"
        />
        <TimeZoneNotice />
      </Card>
      {hasConflicts && isSubmittedRange ? (
        <BlockConflicts conflicts={error.conflicts} />
      ) : (
        <BlockLinks />
      )}
    </FormScreen>
  );
}
