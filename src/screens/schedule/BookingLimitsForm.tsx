import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import type {Schedule} from '../../api/generated/client';
import {UpdateScheduleBody} from '../../api/generated/validation';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FormSelectField} from '../../components/form/FormSelectField';
import {FormSwitchRow} from '../../components/form/FormSwitchRow';
import {FormScreen} from '../../components/FormScreen';
import {ListGroup} from '../../components/ListGroup';
import {showToast} from '../../components/showToast';
import {useUpdateSchedule} from '../../hooks/resources/schedule';
import {useRecordForm} from '../../hooks/useRecordForm';
import {buildLimitOptions, LIMIT_NAMES} from './limitOptions';

const limitsSchema = v.pick(v.object(UpdateScheduleBody.entries), [
  'isBookingPaused',
  ...LIMIT_NAMES,
]);

export function BookingLimitsForm({schedule}: {schedule: Schedule}): ReactNode {
  const {t} = useTranslation('schedule');
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: limitsSchema,
    version: schedule.version,
    values: schedule,
    onSubmit: useUpdateSchedule(schedule).mutateAsync,
    onSuccess: () => {
      showToast(t('limits.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('limits.title')}
      form={form}
      submitLabel={t('actions.saveChanges', {ns: 'common'})}>
      <AppText color="textMuted">{t('limits.introduction')}</AppText>
      <ListGroup>
        <FormSwitchRow
          control={form.control}
          name="isBookingPaused"
          title={t('limits.isBookingPaused.label')}
          subtitle={t('limits.isBookingPaused.hint')}
        />
      </ListGroup>
      {LIMIT_NAMES.map(name => (
        <Card key={name}>
          <FormSelectField
            control={form.control}
            name={name}
            label={t(`limits.${name}.label`)}
            hint={t(`limits.${name}.hint`)}
            options={buildLimitOptions(name, schedule[name], t)}
          />
        </Card>
      ))}
    </FormScreen>
  );
}
