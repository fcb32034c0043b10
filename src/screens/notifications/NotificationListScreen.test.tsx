import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildNotification} from '../../../dev/fake-api/records/notifications';
import type {FakeEnvironmentOptions} from '../../../dev/fakeEnvironment';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {swipeRow} from '../../../dev/jest/swipeRow';

async function renderInbox(options?: FakeEnvironmentOptions) {
  const environment = await renderApp(options);
  await openScreen('NotificationList');
  return environment;
}

async function renderUnreadNotification() {
  const appointment = buildAppointment();
  const notification = buildNotification({targetId: appointment.id});
  const environment = await renderInbox({
    account: {appointments: [appointment], notifications: [notification]},
  });
  await screen.findByText(notification.body);
  return {
    ...environment,
    notification,
    rowTestId: `notification-${notification.id}`,
  };
}

describe('the bell', () => {
  it('counts unread notifications beyond the first page', async () => {
    const unreadNotifications = Array.from({length: 60}, () =>
      buildNotification(),
    );
    const readNotification = buildNotification({
      readAt: '2027-02-08T13:00:00Z',
    });

    await renderApp({
      account: {notifications: [readNotification, ...unreadNotifications]},
    });

    expect(
      await screen.findByRole('button', {name: 'Notifications, 60 unread'}),
    ).toBeOnTheScreen();
  });

  it('updates when a push arrives', async () => {
    const {account, pushChannel} = await renderApp();
    const notification = buildNotification();

    account.notifications.push(notification);
    await act(() =>
      pushChannel.emitMessage({
        type: 'notification',
        notificationId: notification.id,
      }),
    );

    expect(
      await screen.findByRole('button', {name: 'Notifications, 1 unread'}),
    ).toBeOnTheScreen();
  });
});

describe('NotificationListScreen', () => {
  it("groups notifications by the lawyer's day, newest first", async () => {
    await renderInbox({
      account: {
        notifications: [
          buildNotification({
            title: 'Sunday night',
            createdAt: '2027-02-08T03:00:00Z',
          }),
          buildNotification({
            title: 'Monday morning',
            createdAt: '2027-02-08T13:00:00Z',
          }),
        ],
      },
    });

    const texts = await screen.findAllByText(
      /^(Today|Yesterday|Sunday night|Monday morning)$/,
    );

    expect(texts.flatMap(text => text.children)).toEqual([
      'Today',
      'Monday morning',
      'Yesterday',
      'Sunday night',
    ]);
  });

  it('shows the empty state', async () => {
    await renderInbox();

    expect(await screen.findByText('No notifications')).toBeOnTheScreen();
  });

  it('loads after a retry when the request failed', async () => {
    const notification = buildNotification();
    let restoreRoute = () => {};
    await renderInbox({
      account: {notifications: [notification]},
      prepare: ({api}) => {
        restoreRoute = api.failAlways('GET /notifications', 'server_error');
      },
    });
    await screen.findByText("We couldn't load your notifications");

    restoreRoute();
    await pressButton('Retry');

    expect(await screen.findByText(notification.body)).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const notifications = Array.from({length: 51}, () => buildNotification());
    const {api} = await renderInbox({account: {notifications}});

    await fireEvent(
      await screen.findByTestId('notification-list'),
      'endReached',
    );

    expect(api.getRequests('GET /notifications').at(-1)?.query).toEqual({
      cursor: '50',
    });
  });

  it('opens the appointment of a tapped notification', async () => {
    const {notification} = await renderUnreadNotification();

    await fireEvent.press(screen.getByText(notification.body));

    expect(
      await screen.findByRole('heading', {name: 'Appointment'}),
    ).toBeOnTheScreen();
  });

  it('marks a tapped notification as read', async () => {
    const {notification} = await renderUnreadNotification();

    await fireEvent.press(screen.getByText(notification.body));

    await waitFor(() => expect(notification.readAt).not.toBeNull());
  });

  it('marks a notification as read with a swipe to the right', async () => {
    const {rowTestId} = await renderUnreadNotification();
    expect(screen.getByLabelText('Unread')).toBeOnTheScreen();

    await swipeRow(rowTestId, 'right');
    await pressButton('Mark read');

    await waitFor(() =>
      expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen(),
    );
  });

  it('deletes a notification with a swipe to the left', async () => {
    const {account, rowTestId} = await renderUnreadNotification();

    await swipeRow(rowTestId, 'left');
    await pressButton('Delete');

    expect(await screen.findByText('No notifications')).toBeOnTheScreen();
    expect(account.notifications).toEqual([]);
  });

  it('keeps the notification and explains when deleting fails', async () => {
    const {api, notification, rowTestId} = await renderUnreadNotification();
    api.failNext('DELETE /notifications/{id}', 'server_error');

    await swipeRow(rowTestId, 'left');
    await pressButton('Delete');

    expect(await screen.findByText(/problem is on our side/)).toBeOnTheScreen();
    expect(screen.getByText(notification.body)).toBeOnTheScreen();
  });

  it('marks every notification as read', async () => {
    await renderInbox({
      account: {notifications: [buildNotification(), buildNotification()]},
    });
    expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);

    await pressButton('Mark all read');

    await waitFor(() =>
      expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen(),
    );
  });

  it('disables the swipes and "Mark all read" when offline', async () => {
    const {adapters, rowTestId} = await renderUnreadNotification();

    await act(() => adapters.networkMonitor.setConnected(false));
    await swipeRow(rowTestId, 'left');

    expect(
      screen.queryByRole('button', {name: 'Delete'}),
    ).not.toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Mark all read'})).toBeDisabled();
  });
});
