import type {NotificationItem} from '../../../src/api/generated/client';
import {generateId} from '../ids';

export function buildNotification(
  overrides: Partial<NotificationItem> = {},
): NotificationItem {
  return {
    id: generateId(),
    type: 'new_appointment',
    targetType: 'appointment',
    targetId: generateId(),
    title: 'New appointment',
    body: 'Ximena Olvera Paz booked Wednesday at 16:00.',
    readAt: null,
    deliveredAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
