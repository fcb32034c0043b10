import {phoneTest} from '../../dev/playwright/phoneTest';
import {createLawyer, type TestLawyer} from './lawyers';

export {expect} from '@playwright/test';

/** Each test has its own lawyer, so tests share a database and still run in parallel. */
export const test = phoneTest.extend<{lawyer: TestLawyer}>({
  lawyer: async ({}, provide) => provide(await createLawyer()),
});
