const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** True when `fields` contain every word of `query`, ignoring case and accents. */
export function matchesQuery(
  query: string | undefined,
  ...fields: (string | null)[]
): boolean {
  const text = foldText(fields.join(' '));
  return foldText(query ?? '')
    .split(' ')
    .every(word => text.includes(word));
}
