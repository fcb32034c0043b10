import type {
  ListNotificationsParams,
  NotificationItem,
  NotificationPage,
} from '../../../src/api/generated/client';
import {
  findRecord,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

export const notificationRoutes = {
  'GET /notifications': ({
    account: {notifications},
    query,
  }: FakeRequest<void, ListNotificationsParams>): NotificationPage => {
    const {isDelivered = null} = query;
    const items = notifications
      .filter(
        ({deliveredAt}) =>
          isDelivered === null || isDelivered === (deliveredAt !== null),
      )
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    const unreadCount = notifications.filter(
      ({readAt}) => readAt === null,
    ).length;
    return {...paginate(items, query), unreadCount};
  },

  'GET /notifications/{id}': ({
    account,
    params,
  }: FakeRequest): NotificationItem =>
    findRecord(account.notifications, params.id),

  'POST /notifications/{id}/read': ({
    account,
    params,
    now,
  }: FakeRequest): NotificationItem => {
    const notification = findRecord(account.notifications, params.id);
    notification.readAt ??= now.toISOString();
    return notification;
  },

  'POST /notifications/read-all': ({account, now}: FakeRequest): void => {
    for (const notification of account.notifications) {
      notification.readAt ??= now.toISOString();
    }
  },

  'POST /notifications/{id}/acknowledge': ({
    account,
    params,
    now,
  }: FakeRequest): NotificationItem => {
    const notification = findRecord(account.notifications, params.id);
    notification.deliveredAt ??= now.toISOString();
    return notification;
  },

  'DELETE /notifications/{id}': ({account, params}: FakeRequest): void => {
    const notification = findRecord(account.notifications, params.id);
    account.notifications = account.notifications.filter(
      item => item !== notification,
    );
  },

  'PUT /devices': (): void => {},
} satisfies FakeRoutes;
