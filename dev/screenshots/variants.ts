export interface Variant {
  colorScheme: 'light' | 'dark';
  language: 'es' | 'en';
  viewport: {width: number; height: number};
  hasStressData: boolean;
}

const HEIGHT_BY_WIDTH: Record<string, number> = {320: 640, 390: 844, 430: 932};
const VARIANT_PATTERN = /^(light|dark)-(es|en)-(320|390|430)(-stress)?$/;

/** Together these cover both themes, both languages, every width and the stress data. */
export const DEFAULT_VARIANTS = 'light-es-390,dark-en-430,light-es-320-stress';

export function parseVariant(name: string): Variant {
  const match = VARIANT_PATTERN.exec(name);
  if (!match) {
    throw new Error(`Variant must match ${VARIANT_PATTERN}, got "${name}"`);
  }
  const [, colorScheme, language, width, stressSuffix] = match;
  return {
    colorScheme: colorScheme as Variant['colorScheme'],
    language: language as Variant['language'],
    viewport: {width: Number(width), height: HEIGHT_BY_WIDTH[width]},
    hasStressData: stressSuffix !== undefined,
  };
}
