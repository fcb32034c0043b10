const NAME_LENGTH = 60;
const NAME_SUFFIX =
  ' de los Monteros Villaseñor y Fernández de la Barrera Ruiz';
const NAME_FIELD_PATTERN = /^(fullName|clientName|opposingParty)$/;

const MAX_FEE_CENTAVOS = 10_000_000;
const FEE_FIELD_PATTERN = /feeCentavos$/i;

/** Extends every name in `record` to 60 characters and sets every fee to $100,000.00, in place. */
export function applyStressData(record: object): void {
  for (const [field, value] of Object.entries(record)) {
    if (typeof value === 'object' && value !== null) {
      applyStressData(value);
    } else if (typeof value === 'string' && NAME_FIELD_PATTERN.test(field)) {
      const longName = (value + NAME_SUFFIX).slice(0, NAME_LENGTH);
      Object.assign(record, {[field]: longName});
    } else if (typeof value === 'number' && FEE_FIELD_PATTERN.test(field)) {
      Object.assign(record, {[field]: MAX_FEE_CENTAVOS});
    }
  }
}
