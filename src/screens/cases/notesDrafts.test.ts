import {hasNotesConflict, mergeNotes} from './notesDrafts';

describe('mergeNotes', () => {
  it.each([
    ['both appended', 'A', 'A mine', 'A theirs', 'A theirs\n\nmine'],
    ['both started from empty notes', '', 'mine', 'theirs', 'theirs\n\nmine'],
    ['the draft rewrote the base', 'A', 'mine', 'A theirs', 'A theirs\n\nmine'],
    [
      'the saved notes rewrote the base',
      'A',
      'A mine',
      'theirs',
      'theirs\n\nA mine',
    ],
    ['the saved notes were cleared', 'A', 'A mine', '', 'A mine'],
  ])(
    'keeps all text when %s',
    (_description, baseNotes, text, savedNotes, expected) => {
      expect(mergeNotes({baseNotes, text}, savedNotes)).toBe(expected);
    },
  );
});

describe('hasNotesConflict', () => {
  it.each([
    ['are unchanged', 'A', false],
    ['equal the trimmed draft, as after a lost response', 'A mine', false],
    ['differ from the base and from the draft', 'A theirs', true],
  ])('when the saved notes %s', (_description, savedNotes, expected) => {
    expect(
      hasNotesConflict({baseNotes: 'A', text: 'A mine\n'}, savedNotes),
    ).toBe(expected);
  });
});
