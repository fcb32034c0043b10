import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PracticeArea, SpokenLanguage} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/FormTextField';
import {TextField} from '../../components/form/TextField';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {useLawyer} from '../../context/AuthContext';
import {useUpdateProfile} from '../../hooks/resources/profile';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {MultiSelectField} from './MultiSelectField';
import {
  BIO_CHARACTER_LIMIT,
  profileSchema,
  toProfileValues,
} from './profileForm';

export function EditProfileScreen({
  navigation,
}: AppScreenProps<'EditProfile'>): ReactNode {
  const {t} = useTranslation(['profile', 'common']);
  const lawyer = useLawyer();
  const form = useRecordForm({
    schema: profileSchema,
    version: lawyer.version,
    values: toProfileValues(lawyer),
    onSubmit: useUpdateProfile({isErrorInline: true}).mutateAsync,
    onSuccess: () => {
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('editor.title')}
      form={form}
      submitLabel={t('common:actions.saveChanges')}>
      <SectionHeader
        title={t('editor.aboutSection')}
        caption={t('editor.publicCaption')}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="fullName"
          label={t('editor.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <TextField
          readOnly
          label={t('editor.licenceNumber')}
          hint={t('editor.licenceHint')}
          value={lawyer.licenceNumber}
        />
        <MultiSelectField
          control={form.control}
          name="practiceAreas"
          label={t('editor.practiceAreas')}
          choices={Object.values(PracticeArea)}
          getChoiceLabel={area => t(`practiceAreas.${area}`)}
        />
        <MultiSelectField
          control={form.control}
          name="languages"
          label={t('editor.languages')}
          choices={Object.values(SpokenLanguage)}
          getChoiceLabel={language => t(`spokenLanguages.${language}`)}
        />
        <FormTextField
          control={form.control}
          name="bio"
          label={t('editor.bio')}
          placeholder={t('editor.bioPlaceholder')}
          multiline
          characterLimit={BIO_CHARACTER_LIMIT}
        />
      </Card>
      <SectionHeader title={t('editor.locationSection')} />
      <Card>
        <FormTextField
          control={form.control}
          name="city"
          label={t('editor.city')}
          textContentType="addressCity"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('officeAddress')}
        />
        <FormTextField
          control={form.control}
          name="officeAddress"
          label={t('editor.officeAddress')}
          placeholder={t('editor.officeAddressPlaceholder')}
          hint={t('editor.officeAddressHint')}
          autoComplete="street-address"
          multiline
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('videoUrl')}
        />
        <FormTextField
          control={form.control}
          name="videoUrl"
          label={t('editor.videoUrl')}
          placeholder="https://"
          hint={t('editor.videoUrlHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
    </FormScreen>
  );
}
