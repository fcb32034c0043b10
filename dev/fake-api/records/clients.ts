import type {ClientSummary} from '../../../src/api/generated/client';
import {buildAppointmentClient} from './appointments';

export function buildClient(
  overrides: Partial<ClientSummary> = {},
): ClientSummary {
  return {
    ...buildAppointmentClient(),
    version: 1,
    isBlocked: false,
    ...overrides,
  };
}
