import type {Balance} from '../../api/generated/client';
import {getBalanceStatus, getRemainingCentavos} from './balanceStatus';

const BALANCE: Balance = {
  version: 1,
  feeCentavos: 80_000,
  paidCentavos: 0,
  owedCentavos: 0,
  isMarkedUnpaid: false,
  isCoveredByCaseFee: false,
  payments: [],
};

it.each([
  [{}, 'noPayments'],
  [{owedCentavos: 80_000}, 'owed'],
  [{paidCentavos: 30_000}, 'partlyPaid'],
  [{paidCentavos: 80_000}, 'paid'],
  [{paidCentavos: 90_000}, 'paid'],
  [{feeCentavos: 0}, 'free'],
  [{feeCentavos: null, paidCentavos: 30_000}, 'noAgreedFee'],
  [{isCoveredByCaseFee: true}, 'covered'],
])('the status of %j is %s', (overrides, expected) => {
  expect(getBalanceStatus({...BALANCE, ...overrides})).toBe(expected);
});

it.each([
  [{paidCentavos: 30_000}, 50_000],
  [{paidCentavos: 90_000}, 0],
  [{feeCentavos: null}, 0],
  [{isCoveredByCaseFee: true}, 0],
])('the remainder of %j is %i', (overrides, expected) => {
  expect(getRemainingCentavos({...BALANCE, ...overrides})).toBe(expected);
});
