import type {KeyValueStorage} from '../../adapters/types';

/** Case notes that were typed and not yet saved on the server. */
export interface NotesDraft {
  text: string;
  /** The saved notes at the time that the editing began. */
  baseNotes: string;
}

// `storage` is the encrypted cache storage, which sign-out and the loss of approval clear.

function getStorageKey(caseId: string): string {
  return `notesDraft/${caseId}`;
}

export async function readNotesDraft(
  storage: KeyValueStorage,
  caseId: string,
): Promise<NotesDraft | null> {
  const json = await storage.getItem(getStorageKey(caseId));
  return json === null ? null : JSON.parse(json);
}

/** A null `draft` removes the stored one. */
export function writeNotesDraft(
  storage: KeyValueStorage,
  caseId: string,
  draft: NotesDraft | null,
): Promise<void> {
  const key = getStorageKey(caseId);
  return draft
    ? storage.setItem(key, JSON.stringify(draft))
    : storage.removeItem(key);
}

export function hasUnsavedText(draft: NotesDraft, savedNotes: string): boolean {
  return draft.text.trim().normalize('NFC') !== savedNotes;
}

/** True when saving `draft` would overwrite notes that its author has not seen. */
export function hasNotesConflict(
  draft: NotesDraft,
  savedNotes: string,
): boolean {
  return draft.baseNotes !== savedNotes && hasUnsavedText(draft, savedNotes);
}

/** Appends the draft to `savedNotes`. When both only added text at the end, the common part appears once. */
export function mergeNotes(
  {text, baseNotes}: NotesDraft,
  savedNotes: string,
): string {
  const isAppendOnly =
    text.startsWith(baseNotes) && savedNotes.startsWith(baseNotes);
  const addedText = isAppendOnly ? text.slice(baseNotes.length) : text;
  return `${savedNotes}\n\n${addedText.trim()}`.trim();
}
