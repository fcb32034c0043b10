import * as v from 'valibot';
import {translateFieldError, translateMoneyIssue} from '../i18n/errorMessages';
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
  textSchema: v.GenericSchema<string | null | undefined>,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    createTextSchema(v.string()),
    v.transform((text): string | null | undefined => text || null),
    v.nullable(textSchema),
    v.transform(text => text ?? null),
  );
}

/**
 * Replaces a generated email field, whose `v.email()` refuses addresses that the server accepts,
 * such as `d'avila@example.com`. The server checks the rest of the syntax.
 */
export const emailSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, () =>
    translateFieldError('invalid_email'),
  ),
);

/** Parses a typed amount into centavos before `centavosSchema` checks it. */
export function createMoneySchema(
  centavosSchema: v.GenericSchema<number>,
): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(v.string(), v.transform(parseFeeInput), v.number(), centavosSchema),
    translateMoneyIssue,
  );
}

interface BoundedTextSchema {
  pipe: readonly {type: string; requirement?: unknown}[];
}

/** A generated text field: required, optional (`wrapped`) or nullable (`options`). */
type TextFieldSchema =
  | BoundedTextSchema
  | {wrapped: TextFieldSchema}
  | {options: readonly [BoundedTextSchema, ...unknown[]]};

/** Returns the maximum length of a generated text field, for an input's `characterLimit`. */
export function getCharacterLimit(schema: TextFieldSchema): number {
  if ('wrapped' in schema) {
    return getCharacterLimit(schema.wrapped);
  }
  const {pipe} = 'options' in schema ? schema.options[0] : schema;
  return Number(
    pipe.find(action => action.type === 'max_code_points')?.requirement,
  );
}
