import {defineScene} from '../scene';

defineScene('notifications', async ({launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('NotificationList');
});

for (const direction of ['left', 'right'] as const) {
  defineScene(
    `notifications-swipe-${direction}`,
    async ({account, launchApp, page, phone}) => {
      await launchApp();
      await phone.openScreen('NotificationList');
      await phone.swipeRow(
        page.getByTestId(`notification-${account.notifications[1].id}`),
        direction,
      );
    },
  );
}

defineScene('notifications-empty', async ({account, launchApp, phone}) => {
  account.notifications = [];
  await launchApp();
  await phone.openScreen('NotificationList');
});

defineScene('notifications-loading', async ({api, launchApp, phone}) => {
  api.delayResponses('GET /notifications');
  await launchApp();
  await phone.openScreen('NotificationList');
});

defineScene('notifications-error', async ({api, launchApp, phone}) => {
  api.failAlways('GET /notifications', 'server_error');
  await launchApp();
  await phone.openScreen('NotificationList');
});

defineScene('notifications-offline', async ({launchApp, phone}) => {
  await launchApp();
  await phone.setSetting('isOffline', true);
  await phone.openScreen('NotificationList');
});

defineScene('notifications-permission-denied', async ({launchApp, phone}) => {
  await phone.setSetting('isNotificationPermissionDenied', true);
  await launchApp();
});

defineScene('reminder-settings', async ({launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('ReminderSettings');
});

defineScene('reminder-settings-off', async ({launchApp, page, phone}) => {
  await launchApp();
  await phone.openScreen('ReminderSettings');
  await page.getByRole('switch').tap();
});

defineScene(
  'reminder-settings-permission-denied',
  async ({launchApp, phone}) => {
    await phone.setSetting('isNotificationPermissionDenied', true);
    await launchApp();
    await phone.openScreen('ReminderSettings');
  },
);
