import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  ReportReason,
  type AppointmentListItem,
} from '../../api/generated/client';
import {ReportClientBody} from '../../api/generated/validation';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/form/FieldError';
import {FormSwitchRow} from '../../components/form/FormSwitchRow';
import {FormTextField} from '../../components/form/FormTextField';
import {FormScreen} from '../../components/FormScreen';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {RadioRow} from '../../components/RadioRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useAdapters} from '../../context/AdaptersContext';
import {useReportClient} from '../../hooks/resources/reports';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {i18n} from '../../i18n';
import {createTextSchema, getCharacterLimit} from '../../utils/formSchemas';

interface ReportFormProps {
  appointment: AppointmentListItem;
  onSuccess: () => void;
}

const fields = ReportClientBody.entries;

const reportSchema = v.object({
  reason: v.message(fields.reason, () =>
    i18n.t('report.reasonRequired', {ns: 'appointments'}),
  ),
  details: createTextSchema(fields.details),
  blocksClient: fields.blocksClient,
});

export function ReportForm({
  appointment,
  onSuccess,
}: ReportFormProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'report'});
  const {formatCalendarDate} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const report = useReportClient(appointment.id);
  const form = useAppForm({
    schema: reportSchema,
    defaultValues: {details: '', blocksClient: false},
    onSubmit: values => report.mutateAsync({id, ...values}),
    onSuccess,
  });
  const {field: reasonField, fieldState: reasonState} = useController({
    control: form.control,
    name: 'reason',
  });
  const {client, startsAt} = appointment;

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={client.fullName} />}
          title={client.fullName}
          subtitle={t('appointmentDate', {date: formatCalendarDate(startsAt)})}
        />
      </ListGroup>
      <SectionHeader title={t('reason')} />
      <ListGroup role="radiogroup" aria-label={t('reason')}>
        {Object.values(ReportReason).map(reason => (
          <RadioRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </ListGroup>
      <FieldError message={reasonState.error?.message} />
      <Card>
        <FormTextField
          control={form.control}
          name="details"
          label={t('details')}
          multiline
          characterLimit={getCharacterLimit(fields.details)}
        />
      </Card>
      {client.isFromDirectory && (
        <ListGroup>
          <FormSwitchRow
            control={form.control}
            name="blocksClient"
            title={t('block')}
            subtitle={t('blockHint')}
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {t('privacy')}
      </AppText>
    </FormScreen>
  );
}
