import type {BaseIssue} from 'valibot';
import {getErrorMessageKey} from '../api/errors';
import type {FieldErrorCode} from '../api/generated/client';
import {formatCentavos} from '../utils/money';
import {i18n} from '.';

const t = i18n.getFixedT(null, 'validation');

export function translateError(error: unknown): string {
  return i18n.t(getErrorMessageKey(error), {ns: 'errors'});
}

export function translateFieldError(code: FieldErrorCode): string {
  // A newer server may send a code that this build has no string for.
  return t([`codes.${code}`, 'codes.invalid']);
}

/** The message of a valibot issue whose schema declares none of its own. */
export function translateIssue({
  type,
  input,
  requirement,
}: BaseIssue<unknown>): string {
  if (input === '' || input === undefined || input === null) {
    return t('codes.required');
  }
  const count = Number(requirement);
  switch (type) {
    case 'min_code_points':
    case 'min_length':
      return t(Array.isArray(input) ? 'minItems' : 'minCharacters', {count});
    case 'max_code_points':
    case 'max_length':
      return t(Array.isArray(input) ? 'maxItems' : 'maxCharacters', {count});
    case 'min_value':
      return t('minValue', {limit: String(requirement)});
    case 'max_value':
      return t('maxValue', {limit: String(requirement)});
    case 'email':
      return t('codes.invalid_email');
    case 'url':
      return t('codes.invalid_url');
    default:
      return t('codes.invalid');
  }
}

/** The message of an issue on an amount in centavos. */
export function translateMoneyIssue({
  type,
  requirement,
}: BaseIssue<unknown>): string {
  switch (type) {
    case 'min_value':
      return t('minValue', {limit: formatCentavos(Number(requirement))});
    case 'max_value':
      return t('maxValue', {limit: formatCentavos(Number(requirement))});
    default:
      return t('invalidAmount');
  }
}
