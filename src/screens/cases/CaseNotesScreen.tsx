import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CaseDetail} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {DiscardSheet} from '../../components/form/DiscardSheet';
import {TextField} from '../../components/form/TextField';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {TextLink} from '../../components/TextLink';
import {useSheet} from '../../hooks/useSheet';
import type {AppScreenProps} from '../../types/navigation';
import {CaseLoader} from './CaseLoader';
import {NotesConflictSheet} from './NotesConflictSheet';
import type {NotesDraft} from './notesDrafts';
import {useNotesEditor} from './useNotesEditor';
import {useStoredNotesDraft} from './useStoredNotesDraft';

interface NotesFormProps {
  caseFile: CaseDetail;
  initialDraft: NotesDraft | null;
}

export function CaseNotesScreen({
  route,
}: AppScreenProps<'CaseNotes'>): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'notes'});
  const {caseId} = route.params;
  const draft = useStoredNotesDraft(caseId);
  const skeleton = <FormSkeleton fieldCounts={[1]} />;

  if (draft === undefined) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>{skeleton}</Screen>
    );
  }
  return (
    <CaseLoader caseId={caseId} title={t('title')} skeleton={skeleton}>
      {caseFile => <NotesForm caseFile={caseFile} initialDraft={draft} />}
    </CaseLoader>
  );
}

function NotesForm({caseFile, initialDraft}: NotesFormProps): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'notes'});
  const navigation = useNavigation();
  const discardSheet = useSheet();
  const editor = useNotesEditor(caseFile, initialDraft);
  const {form, isSaved} = editor;
  const closeAfterSave = useEffectEvent(() => {
    showToast(t('saved'));
    navigation.goBack();
  });

  useEffect(() => {
    if (isSaved) {
      closeAfterSave();
    }
  }, [isSaved]);

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <Card>
        <TextField
          label={t('label', {title: caseFile.title})}
          placeholder={t('placeholder')}
          hint={t(form.hasUnsavedChanges ? 'draftFailedHint' : 'draftHint')}
          error={editor.textError}
          value={editor.text}
          onChangeText={editor.changeText}
          // A successful save removes the draft, and with it any text typed meanwhile.
          readOnly={form.isSubmitting}
          multiline
          autoFocus
          scrollEnabled={false}
          style={styles.input}
        />
      </Card>
      {editor.isEdited && (
        <TextLink
          icon={Trash2}
          color="danger"
          label={t('discardDraft')}
          disabled={form.isSubmitting}
          onPress={discardSheet.open}
        />
      )}
      <DiscardSheet {...discardSheet.props} onDiscard={form.reset} />
      <NotesConflictSheet
        {...editor.conflictSheetProps}
        savedNotes={caseFile.notes}
        onMerge={editor.saveMergedNotes}
        onOverwrite={editor.overwriteSavedNotes}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({input: {minHeight: 260}});
