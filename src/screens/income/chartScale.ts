const CENTAVOS_PER_PESO = 100;
const CENTAVOS_PER_THOUSAND_PESOS = 100_000;

interface ChartScale {
  unit: 'pesos' | 'thousands';
  formatValue: (centavos: number) => string;
  /** Returns a bar's height as a fraction of the tallest one. */
  getFraction: (centavos: number) => number;
}

/** Chooses the unit in which every amount fits above a narrow bar. */
export function createChartScale(amounts: number[]): ChartScale {
  const maximum = Math.max(...amounts, 1);
  const unit = maximum < CENTAVOS_PER_THOUSAND_PESOS ? 'pesos' : 'thousands';

  return {
    unit,
    formatValue: centavos =>
      unit === 'pesos' || centavos === 0
        ? String(Math.round(centavos / CENTAVOS_PER_PESO))
        : // Rounded before the division, because `toFixed` rounds 28.45 down.
          (
            Math.round((10 * centavos) / CENTAVOS_PER_THOUSAND_PESOS) / 10
          ).toFixed(1),
    getFraction: centavos => centavos / maximum,
  };
}
