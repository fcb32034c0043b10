import type {SessionItem} from '../../../src/api/generated/client';
import {generateId} from '../ids';

export function buildSession(
  overrides: Partial<SessionItem> = {},
): SessionItem {
  return {
    id: generateId(),
    deviceName: 'iPhone',
    platform: 'ios',
    createdAt: '2026-11-03T16:20:00Z',
    lastUsedAt: '2027-01-08T23:45:00Z',
    isCurrent: false,
    ...overrides,
  };
}
