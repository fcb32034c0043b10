/** Mexico City (55, 56), Guadalajara (33) and Monterrey (81) have two-digit area codes. */
const METROPOLITAN_NUMBER = /^\+52(55|56|33|81)(\d{4})(\d{4})$/;
const NATIONAL_NUMBER = /^\+52(\d{3})(\d{3})(\d{4})$/;
const NORTH_AMERICAN_NUMBER = /^(\+1)(\d{3})(\d{3})(\d{4})$/;

/** Groups an E.164 number for display. A foreign number keeps its country code. */
export function formatNationalPhone(phone: string): string {
  const match =
    METROPOLITAN_NUMBER.exec(phone) ??
    NATIONAL_NUMBER.exec(phone) ??
    NORTH_AMERICAN_NUMBER.exec(phone);
  return match ? match.slice(1).join(' ') : phone;
}
