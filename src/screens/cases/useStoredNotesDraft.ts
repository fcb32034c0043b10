import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAdapters} from '../../context/AdaptersContext';
import {readNotesDraft, type NotesDraft} from './notesDrafts';

/** Reads the case's draft each time the screen gains focus. Undefined until the first read ends. */
export function useStoredNotesDraft(
  caseId: string,
): NotesDraft | null | undefined {
  const {cacheStorage} = useAdapters();
  const [draft, setDraft] = useState<NotesDraft | null>();

  useFocusEffect(
    useCallback(() => {
      // An unreadable storage must not prevent editing the saved notes.
      readNotesDraft(cacheStorage, caseId).then(setDraft, () => setDraft(null));
    }, [cacheStorage, caseId]),
  );

  return draft;
}
