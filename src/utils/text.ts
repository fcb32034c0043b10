// The alphabetic and CJK blocks. Babel expands `\p{L}` to 15 KB of bytecode.
const LETTER_PATTERN = /[A-Za-zÀ-ÖØ-öø-\u1FFF\u3040-\uD7A3]/;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first letters of a name's first and last words. */
export function getInitials(fullName: string): string {
  const [firstLetter, ...otherLetters] = fullName
    .split(/\s+/)
    .flatMap(word => LETTER_PATTERN.exec(word)?.[0] ?? []);
  return [firstLetter, otherLetters.at(-1)].join('').toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
