import * as v from 'valibot';
import {translateMoneyIssue} from '../i18n/errorMessages';
import {parseFeeInput} from './money';

// Each function adapts a generated request schema to the text that an input holds,
// so that limits are declared once, on the server.

/** Trims the text before `textSchema` checks it, as the server does. */
export function createTextSchema(
  textSchema: v.GenericSchema<string>,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.normalize('NFC'), textSchema);
}

/** Like `createTextSchema`, but blank text becomes null. */
export function createOptionalTextSchema(
  textSchema: v.GenericSchema<string>,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    createTextSchema(v.string()),
    v.transform(text => (text === '' ? null : text)),
    v.nullable(textSchema),
  );
}

/** Parses a typed amount into centavos before `centavosSchema` checks it. */
export function createMoneySchema(
  centavosSchema: v.GenericSchema<number>,
): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(v.string(), v.transform(parseFeeInput), v.number(), centavosSchema),
    translateMoneyIssue,
  );
}
