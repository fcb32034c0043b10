import * as v from 'valibot';
import {
  CreateAppointmentBody,
  ReportClientBody,
} from '../api/generated/validation';
import {i18n} from '../i18n';
import {translateIssue} from '../i18n/errorMessages';
import {
  createMoneySchema,
  createOptionalTextSchema,
  getCharacterLimit,
} from './formSchemas';

const {feeCentavos, addressOverride} = CreateAppointmentBody.entries;
const feeSchema = createMoneySchema(feeCentavos);
const addressSchema = createOptionalTextSchema(addressOverride);

function getFirstMessage(
  schema: v.GenericSchema<string, unknown>,
  text: string,
) {
  return v.safeParse(schema, text, {message: translateIssue}).issues?.[0]
    .message;
}

beforeAll(() => i18n.changeLanguage('en'));

it('accepts the highest fee', () => {
  expect(v.parse(feeSchema, '$100,000')).toBe(10_000_000);
});

it.each([
  ['100000.01', 'The maximum is $100,000.00'],
  ['ochocientos', 'Enter an amount, such as 800.00'],
  ['', 'Enter an amount, such as 800.00'],
])('refuses the fee %j', (text, expected) => {
  expect(getFirstMessage(feeSchema, text)).toBe(expected);
});

it.each([
  ['  ', null],
  [' Juárez 10 ', 'Juárez 10'],
])('parses the optional text %j as %j', (text, expected) => {
  expect(v.parse(addressSchema, text)).toBe(expected);
});

it('names the limit of optional text that is too long', () => {
  expect(getFirstMessage(addressSchema, 'a'.repeat(301))).toBe(
    'Enter at most 300 characters',
  );
});

it.each([
  ['required', ReportClientBody.entries.details, 1000],
  ['optional', addressOverride, 300],
] as const)(
  'reads the character limit of %s text',
  (_kind, schema, expected) => {
    expect(getCharacterLimit(schema)).toBe(expected);
  },
);
