export const CURRENCY_CODE = 'MXN';

const currencyFormat = new Intl.NumberFormat('es-MX', {
  style: 'currency',
  currency: CURRENCY_CODE,
});

const CURRENCY_MARKS = /\$|mxn|m\.?n\.?|pesos?/gi;
/** Each pattern captures the pesos and the centavos. Three digits after a comma are thousands. */
const DECIMAL_POINT_AMOUNT =
  /^(\d*|[1-9]\d{0,2}(?:[,'\s]\d{3})+)(?:\.(\d{0,2}))?$/;
const DECIMAL_COMMA_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+),(\d{1,2})$/;

/** Formats an amount as `$1,250.50`, in every language. */
export function formatCentavos(centavos: number): string {
  return currencyFormat.format(centavos / 100);
}

/** Parses a typed amount of pesos into centavos. Returns null for invalid or ambiguous text. */
export function parseFeeInput(text: string): number | null {
  const amount = text.replace(CURRENCY_MARKS, '').trim();
  const match =
    DECIMAL_POINT_AMOUNT.exec(amount) ?? DECIMAL_COMMA_AMOUNT.exec(amount);
  if (!match || !/\d/.test(amount)) {
    return null;
  }
  const [, pesos = '', centavos = ''] = match;
  return Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
}
