import {useState} from 'react';
import * as v from 'valibot';
import {hasErrorCode} from '../../api/errors';
import type {CaseDetail} from '../../api/generated/client';
import type {SheetProps} from '../../components/BottomSheet';
import {useAdapters} from '../../context/AdaptersContext';
import {useUpdateCase} from '../../hooks/resources/cases';
import type {FormSubmission} from '../../hooks/useAppForm';
import {useSheet} from '../../hooks/useSheet';
import {translateError, translateIssue} from '../../i18n/errorMessages';
import {notesSchema} from './caseSchema';
import {
  hasNotesConflict,
  hasUnsavedText,
  mergeNotes,
  writeNotesDraft,
  type NotesDraft,
} from './notesDrafts';

interface NotesEditor {
  form: FormSubmission;
  text: string;
  textError: string | undefined;
  changeText: (text: string) => void;
  isEdited: boolean;
  isSaved: boolean;
  conflictSheetProps: SheetProps;
  saveMergedNotes: () => void;
  overwriteSavedNotes: () => void;
}

/** Edits a case's notes. Every change is stored on the phone until the server has accepted it. */
export function useNotesEditor(
  {id: caseId, version, notes: savedNotes}: CaseDetail,
  initialDraft: NotesDraft | null,
): NotesEditor {
  const {cacheStorage} = useAdapters();
  const update = useUpdateCase(caseId);
  const conflictSheet = useSheet();
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const [isDraftStored, setIsDraftStored] = useState(true);
  // An untouched editor follows the saved notes.
  const draft = editedDraft ?? {text: savedNotes, baseNotes: savedNotes};
  const isEdited = hasUnsavedText(draft, savedNotes);
  const hasConflict = hasNotesConflict(draft, savedNotes);
  const {issues} = v.safeParse(notesSchema, draft.text, {
    message: translateIssue,
  });

  function storeDraft(nextDraft: NotesDraft | null): void {
    setEditedDraft(nextDraft);
    writeNotesDraft(cacheStorage, caseId, nextDraft).then(
      () => setIsDraftStored(true),
      () => setIsDraftStored(false),
    );
  }

  function changeText(text: string): void {
    const baseNotes = isEdited ? draft.baseNotes : savedNotes;
    storeDraft(text === savedNotes ? null : {text, baseNotes});
  }

  function saveNotes(text: string): void {
    storeDraft(text === savedNotes ? null : {text, baseNotes: savedNotes});
    const result = v.safeParse(notesSchema, text);
    if (!result.success) {
      return;
    }
    update.mutate(
      {version, notes: result.output},
      {
        onSuccess: () => storeDraft(null),
        onError: error => {
          if (hasErrorCode(error, 'version_conflict')) {
            conflictSheet.open();
          }
        },
      },
    );
  }

  return {
    form: {
      submit: hasConflict ? conflictSheet.open : () => saveNotes(draft.text),
      reset: () => storeDraft(null),
      isSubmitting: update.isPending,
      // Leaving loses nothing while the draft is stored, so the discard prompt stays off.
      hasUnsavedChanges: isEdited && !isDraftStored,
      hasFieldErrors: issues !== undefined,
      submitError: update.error ? translateError(update.error) : undefined,
    },
    text: draft.text,
    textError: issues?.[0].message,
    changeText,
    isEdited,
    isSaved: update.isSuccess,
    conflictSheetProps: {
      // A 409 that another field caused leaves nothing to resolve.
      isVisible: conflictSheet.props.isVisible && hasConflict,
      onClose: conflictSheet.close,
    },
    saveMergedNotes: () => saveNotes(mergeNotes(draft, savedNotes)),
    overwriteSavedNotes: () => saveNotes(draft.text),
  };
}
