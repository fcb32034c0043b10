const CENTAVOS_PER_PESO = 100;
const CENTAVOS_PER_THOUSAND_PESOS = 100_000;

interface ChartScale {
  unit: 'pesos' | 'thousands';
  formatValue: (centavos: number) => string;
  /** Returns a bar's height as a fraction of the tallest one. */
  getFraction: (centavos: number) => number;
}

function formatPesos(centavos: number): string {
  return String(Math.round(centavos / CENTAVOS_PER_PESO));
}

function formatThousands(centavos: number): string {
  const thousands = centavos / CENTAVOS_PER_THOUSAND_PESOS;
  if (thousands === 0 || thousands >= 100) {
    return String(Math.round(thousands));
  }
  // `toFixed` alone would round 28.45 down, because its binary value is slightly lower.
  const tenths = Math.round((10 * centavos) / CENTAVOS_PER_THOUSAND_PESOS);
  return (tenths / 10).toFixed(1);
}

/** Chooses the unit in which every amount fits above a narrow bar. */
export function createChartScale(amounts: number[]): ChartScale {
  const maximum = Math.max(...amounts, 1);
  const getFraction = (centavos: number) => centavos / maximum;

  return maximum < CENTAVOS_PER_THOUSAND_PESOS
    ? {unit: 'pesos', formatValue: formatPesos, getFraction}
    : {unit: 'thousands', formatValue: formatThousands, getFraction};
}
