import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openNotifications({
  launchApp,
  phone,
}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('NotificationList');
}

defineScene('notifications', openNotifications);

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

defineScene('notifications-empty', async context => {
  context.account.notifications = [];
  await openNotifications(context);
});

defineRequestScenes('notifications', 'GET /notifications', openNotifications);

defineOfflineScene('notifications', openNotifications);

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
