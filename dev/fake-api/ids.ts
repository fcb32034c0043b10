let idCount = 0;

/** Returns a new UUID. The sequence is the same in every run. */
export function generateId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
