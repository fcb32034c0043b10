function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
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
