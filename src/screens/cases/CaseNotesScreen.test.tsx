import {act, screen} from '@testing-library/react-native';
import {openCase} from '../../../dev/jest/openCase';
import {pressButton} from '../../../dev/jest/pressButton';
import {
  advanceTime,
  closeApp,
  launchApp,
  openScreen,
} from '../../../dev/jest/renderApp';
import {replaceText} from '../../../dev/jest/replaceText';
import type {CaseDetail} from '../../api/generated/client';
import {readNotesDraft} from './notesDrafts';

const NOTES_LABEL = /^Notes on/;
const SAVED_NOTES = 'Seis años de antigüedad.';
const TYPED_NOTES = `${SAVED_NOTES} Faltan recibos.`;
const REMOTE_NOTES = `${SAVED_NOTES} Ofrecen convenio.`;

async function typeNotes(text = TYPED_NOTES) {
  const environment = await openCase({caseFile: {notes: SAVED_NOTES}});
  await pressButton('Edit notes');
  await replaceText(NOTES_LABEL, text);
  return environment;
}

function updateElsewhere(caseFile: CaseDetail, changes: Partial<CaseDetail>) {
  Object.assign(caseFile, changes, {version: caseFile.version + 1});
}

async function expectEditorText(expectedText: string) {
  expect(await screen.findByLabelText(NOTES_LABEL)).toHaveDisplayValue(
    expectedText,
  );
}

it('saves the notes and shows them in the case', async () => {
  const {caseFile} = await typeNotes();

  await pressButton('Save notes');

  expect(await screen.findByText(TYPED_NOTES)).toBeOnTheScreen();
  expect(caseFile.notes).toBe(TYPED_NOTES);
});

it('keeps the text after a failed save', async () => {
  const {api} = await typeNotes();
  api.failNext('PATCH /cases/{id}', 'server_error');

  await pressButton('Save notes');

  await screen.findByText(/The problem is on our side/);
  await expectEditorText(TYPED_NOTES);
});

it('refuses notes over the limit without truncating them', async () => {
  const longText = 'a'.repeat(50_001);
  const {api} = await typeNotes(longText);

  await pressButton('Save notes');

  expect(
    screen.getByText(/Enter at most 50,?000 characters/),
  ).toBeOnTheScreen();
  expect(api.getRequests('PATCH /cases/{id}')).toEqual([]);
  await expectEditorText(longText);
});

describe('draft', () => {
  it('is restored after leaving the screen', async () => {
    await typeNotes();
    await pressButton('Back');

    await pressButton('Keep writing');

    await expectEditorText(TYPED_NOTES);
  });

  it('is restored after the app restarts', async () => {
    const environment = await typeNotes();
    await closeApp();
    await launchApp(environment);

    await openScreen('CaseNotes', {caseId: environment.caseFile.id});

    await expectEditorText(TYPED_NOTES);
  });

  it('is discarded after a confirmation', async () => {
    await typeNotes();

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByDisplayValue(SAVED_NOTES)).toBeOnTheScreen();
  });

  it('is removed from storage after a save', async () => {
    const {adapters, caseFile} = await typeNotes();

    await pressButton('Save notes');

    await screen.findByText('Notes saved');
    expect(await readNotesDraft(adapters.cacheStorage, caseFile.id)).toBeNull();
  });

  it('is removed from storage when the lawyer loses approval', async () => {
    const {account, adapters, caseFile, pushChannel} = await typeNotes();
    account.profile.approvalStatus = 'pending';

    await act(() => pushChannel.emitMessage({type: 'resync'}));

    await screen.findByText(/pending review/i);
    expect(await readNotesDraft(adapters.cacheStorage, caseFile.id)).toBeNull();
  });

  it('is replaced by the discard prompt when storage fails', async () => {
    const {adapters} = await typeNotes();
    jest
      .spyOn(adapters.cacheStorage, 'setItem')
      .mockRejectedValue(new Error('Storage is full'));
    await replaceText(NOTES_LABEL, 'Texto nuevo');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('conflict', () => {
  it.each([
    [/^Keep both/, `${REMOTE_NOTES}\n\nFaltan recibos.`],
    [/^Keep only mine/, TYPED_NOTES],
  ])('is resolved by %s', async (choice, expectedNotes) => {
    const {caseFile} = await typeNotes();
    updateElsewhere(caseFile, {notes: REMOTE_NOTES});
    await pressButton('Save notes');

    await pressButton(choice);

    await screen.findByText('Notes saved');
    expect(caseFile.notes).toBe(expectedNotes);
  });

  it('is detected when a refetch has already brought the new version', async () => {
    const {caseFile, pushChannel} = await typeNotes();
    updateElsewhere(caseFile, {notes: REMOTE_NOTES});
    await act(() => pushChannel.emitMessage({type: 'resync'}));
    await advanceTime(1_000);

    await pressButton('Save notes');

    expect(await screen.findByText(REMOTE_NOTES)).toBeOnTheScreen();
    expect(caseFile.notes).toBe(REMOTE_NOTES);
  });

  it('needs only a second attempt when another field changed', async () => {
    const {caseFile} = await typeNotes();
    updateElsewhere(caseFile, {title: 'Reinstalación'});
    await pressButton('Save notes');
    await screen.findByText(/This changed elsewhere/);

    await pressButton('Save notes');

    await screen.findByText('Notes saved');
    expect(caseFile).toMatchObject({
      title: 'Reinstalación',
      notes: TYPED_NOTES,
    });
  });
});
