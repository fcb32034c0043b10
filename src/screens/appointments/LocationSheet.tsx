import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import type {AppointmentDetail} from '../../api/generated/client';
import {UpdateAppointmentBody} from '../../api/generated/validation';
import type {SheetProps} from '../../components/BottomSheet';
import {FormTextField} from '../../components/form/FormTextField';
import {FormSheet} from '../../components/FormSheet';
import {showToast} from '../../components/showToast';
import {useUpdateAppointment} from '../../hooks/resources/appointmentMutations';
import {useRecordForm} from '../../hooks/useRecordForm';
import {createOptionalTextSchema} from '../../utils/formSchemas';

interface LocationSheetProps extends SheetProps {
  appointment: AppointmentDetail;
}

const {addressOverride, videoUrlOverride} = UpdateAppointmentBody.entries;

const locationSchema = v.object({
  addressOverride: createOptionalTextSchema(addressOverride),
  videoUrlOverride: createOptionalTextSchema(videoUrlOverride),
});

const fieldPropsByMode = {
  in_person: {name: 'addressOverride', autoComplete: 'street-address'},
  video: {
    name: 'videoUrlOverride',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: 'https://',
  },
} as const;

export function LocationSheet({
  appointment,
  ...sheetProps
}: LocationSheetProps): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);
  const update = useUpdateAppointment(appointment);
  const {mode} = appointment;
  const form = useRecordForm({
    schema: locationSchema,
    version: appointment.version,
    values: {
      addressOverride: appointment.addressOverride ?? '',
      videoUrlOverride: appointment.videoUrlOverride ?? '',
    },
    onSubmit: update.mutateAsync,
    onSuccess: () => {
      sheetProps.onClose();
      showToast(t('location.success'));
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(`location.${mode}.title`)}
      form={form}
      submitLabel={t('common:actions.save')}>
      <FormTextField
        control={form.control}
        label={t(`location.${mode}.label`)}
        hint={t('location.hint')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...fieldPropsByMode[mode]}
      />
    </FormSheet>
  );
}
