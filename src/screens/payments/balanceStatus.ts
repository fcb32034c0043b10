import type {Balance} from '../../api/generated/client';

export type BalanceStatus =
  | 'owed'
  | 'covered'
  | 'noAgreedFee'
  | 'free'
  | 'paid'
  | 'partlyPaid'
  | 'noPayments';

/** Chooses the wording of a balance. Only the server decides what is owed. */
export function getBalanceStatus({
  feeCentavos,
  paidCentavos,
  owedCentavos,
  isCoveredByCaseFee,
}: Balance): BalanceStatus {
  if (owedCentavos > 0) {
    return 'owed';
  }
  if (isCoveredByCaseFee) {
    return 'covered';
  }
  if (feeCentavos === null) {
    return 'noAgreedFee';
  }
  if (paidCentavos === 0) {
    return feeCentavos === 0 ? 'free' : 'noPayments';
  }
  return paidCentavos < feeCentavos ? 'partlyPaid' : 'paid';
}

/** Returns the part of the fee that has no payment, whether or not it counts as a debt. */
export function getRemainingCentavos({
  feeCentavos,
  paidCentavos,
  isCoveredByCaseFee,
}: Balance): number {
  if (feeCentavos === null || isCoveredByCaseFee) {
    return 0;
  }
  return Math.max(feeCentavos - paidCentavos, 0);
}
