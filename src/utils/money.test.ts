import {formatCentavos, parseFeeInput} from './money';

describe('formatCentavos', () => {
  it.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [125_050, '$1,250.50'],
    [10_000_000, '$100,000.00'],
    [-75_000, '-$750.00'],
  ])('formats %d as %s', (centavos, expected) => {
    expect(formatCentavos(centavos)).toBe(expected);
  });
});

describe('parseFeeInput', () => {
  it.each([
    ['0', 0],
    ['599.80', 59_980],
    ['599.8', 59_980],
    ['800.', 80_000],
    ['.50', 50],
    ['1,500', 150_000],
    ['1,500.00', 150_000],
    ['1 500', 150_000],
    ["1'250,000.00", 125_000_000],
    ['750,50', 75_050],
    ['1.500,00', 150_000],
    ['$ 800', 80_000],
    [' $800.00 MXN ', 80_000],
    ['800 pesos', 80_000],
    ['$800.00 M.N.', 80_000],
  ])('parses %j as %d centavos', (text, expected) => {
    expect(parseFeeInput(text)).toBe(expected);
  });

  it.each([
    '',
    '$',
    '.',
    'gratis',
    '-800',
    '1.500',
    '0,500',
    '12,34,56',
    '80 0',
    '1e3',
  ])('returns null for %j', text => {
    expect(parseFeeInput(text)).toBeNull();
  });
});
