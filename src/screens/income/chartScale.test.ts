import {createChartScale} from './chartScale';

it.each([
  [99_900, 'pesos', '999'],
  [100_000, 'thousands', '1.0'],
  [2_845_000, 'thousands', '28.5'],
  [2_844_999, 'thousands', '28.4'],
  [12_345_000, 'thousands', '123'],
])(
  'labels a tallest bar of %i centavos in %s as %s',
  (centavos, unit, label) => {
    const scale = createChartScale([0, centavos]);

    expect([scale.unit, scale.formatValue(centavos)]).toEqual([unit, label]);
  },
);

it('labels a month without income as 0', () => {
  expect(createChartScale([0, 500_000]).formatValue(0)).toBe('0');
});

it('sizes each bar against the tallest', () => {
  const amounts = [0, 50_000, 200_000];

  expect(amounts.map(createChartScale(amounts).getFraction)).toEqual([
    0, 0.25, 1,
  ]);
});
