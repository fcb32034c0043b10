import {formatCentavos} from '../../utils/money';

/** Formats an amount that may not have loaded. A dash cannot be mistaken for zero. */
export function formatPendingAmount(centavos: number | undefined): string {
  return centavos === undefined ? '$ —' : formatCentavos(centavos);
}
