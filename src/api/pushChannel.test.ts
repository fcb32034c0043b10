import {buildNotification} from '../../dev/fake-api/records/notifications';
import {createFakeEnvironment} from '../../dev/fakeEnvironment';
import {installFakeWebSocket} from '../../dev/jest/FakeWebSocket';
import {getServices} from '../services';
import type {PushMessage} from '../types/push';
import type {NotificationItem} from './generated/client';
import {createSocketPushChannel} from './pushChannel';

const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

async function registerChannel(notifications: NotificationItem[] = []) {
  const sockets = installFakeWebSocket();
  const {api, adapters} = await createFakeEnvironment({
    account: {notifications},
  });
  const {authStore} = getServices(adapters);
  await authStore.restoreSession();
  const session = authStore.getSession()!;
  const channel = createSocketPushChannel(adapters);
  const disconnect = channel.register(session);

  async function receiveMessage(message: PushMessage) {
    sockets.at(-1)?.emitMessage(message);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    api,
    adapters,
    authStore,
    session,
    channel,
    sockets,
    disconnect,
    receiveMessage,
  };
}

describe('connection', () => {
  it('sends the access token in the first message, not in the URL', async () => {
    const {sockets, session} = await registerChannel();

    sockets[0].emitOpen();

    expect(sockets[0].url).toBe('wss://api.example.com/events');
    expect(sockets[0].sentMessages).toEqual([
      {accessToken: session.getTokens().accessToken},
    ]);
  });

  it('passes each message to onMessage', async () => {
    const {channel, receiveMessage} = await registerChannel();
    const handler = jest.fn();
    channel.onMessage(handler);

    await receiveMessage({type: 'resync'});

    expect(handler.mock.calls).toEqual([[{type: 'resync'}]]);
  });

  it('doubles the reconnection delay up to 30 seconds', async () => {
    const {sockets} = await registerChannel();

    for (const maxDelayMs of [1, 2, 4, 8, 16, 30, 30].map(
      seconds => seconds * 1000,
    )) {
      const closeTime = Date.now();
      sockets.at(-1)?.close(ABNORMAL_CLOSE_CODE);
      jest.advanceTimersToNextTimer();

      expect(sockets.at(-1)?.isClosed).toBe(false);
      expect(Date.now() - closeTime).toBeGreaterThanOrEqual(maxDelayMs / 2);
      expect(Date.now() - closeTime).toBeLessThanOrEqual(maxDelayMs);
    }
  });

  it('reconnects with a refreshed token when the server refuses the old one', async () => {
    const {api, sockets} = await registerChannel();

    sockets[0].close(UNAUTHORIZED_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(1_000);
    sockets[1].emitOpen();

    const {accessToken} = api.sessions.findSession(() => true);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(sockets[1].sentMessages).toEqual([{accessToken}]);
  });

  it('ends the session when the server closes the socket of a revoked one', async () => {
    const {api, authStore, sockets} = await registerChannel();
    api.sessions.revokeSessions();

    sockets[0].close(UNAUTHORIZED_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(0);

    expect(authStore.getStatus()).toBe('revoked');
  });

  it('replaces the socket when the app returns to the foreground', async () => {
    const {adapters, sockets} = await registerChannel();

    adapters.appStateMonitor.setVisibility('background');
    adapters.appStateMonitor.setVisibility('active');

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('waits for the network before it reconnects', async () => {
    const {adapters, sockets} = await registerChannel();

    adapters.networkMonitor.setConnected(false);
    jest.advanceTimersByTime(60_000);
    adapters.networkMonitor.setConnected(true);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('stays closed after it is disconnected', async () => {
    const {adapters, sockets, disconnect} = await registerChannel();

    disconnect();
    adapters.appStateMonitor.setVisibility('active');
    jest.advanceTimersByTime(60_000);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
  });
});

describe('device registration', () => {
  it('retries until it succeeds, and then stops', async () => {
    const {api, receiveMessage} = await registerChannel();
    api.failNext('PUT /devices', 'timeout');

    await receiveMessage({type: 'resync'});
    await receiveMessage({type: 'resync'});
    await receiveMessage({type: 'resync'});

    expect(api.getRequests('PUT /devices')).toHaveLength(2);
  });

  it('sends the same installation token for every session', async () => {
    const {api, channel, session, disconnect, receiveMessage} =
      await registerChannel();
    await receiveMessage({type: 'resync'});

    disconnect();
    channel.register(session);
    await receiveMessage({type: 'resync'});

    const [first, second] = api.getRequests('PUT /devices');
    expect(first.body).toEqual({
      token: expect.any(String),
      platform: 'android',
    });
    expect(second.body).toEqual(first.body);
  });
});

describe('delivery', () => {
  it("displays the title without the client's name", async () => {
    const notification = buildNotification({
      title: 'Nueva cita',
      body: 'Ximena reservó.',
    });
    const {adapters, receiveMessage} = await registerChannel([notification]);

    await receiveMessage({
      type: 'notification',
      notificationId: notification.id,
    });

    const displayed = adapters.localNotifier.displayedNotifications.get(
      notification.id,
    );
    expect(displayed?.title).toBe('Nueva cita');
    expect(JSON.stringify(displayed)).not.toContain('Ximena');
  });

  it('acknowledges a displayed notification', async () => {
    const notification = buildNotification();
    const {receiveMessage} = await registerChannel([notification]);

    await receiveMessage({
      type: 'notification',
      notificationId: notification.id,
    });

    expect(notification.deliveredAt).not.toBeNull();
  });

  it('does not acknowledge without permission, so that the server mails it', async () => {
    const notification = buildNotification();
    const {adapters, receiveMessage} = await registerChannel([notification]);
    adapters.localNotifier.setPermissionState('denied');

    await receiveMessage({
      type: 'notification',
      notificationId: notification.id,
    });

    expect(notification.deliveredAt).toBeNull();
  });

  it('does not acknowledge when the display fails', async () => {
    const notification = buildNotification();
    const {adapters, receiveMessage} = await registerChannel([notification]);
    jest
      .spyOn(adapters.localNotifier, 'displayNotification')
      .mockRejectedValue(new Error('No channel'));

    await receiveMessage({
      type: 'notification',
      notificationId: notification.id,
    });

    expect(notification.deliveredAt).toBeNull();
  });

  it('displays only the missed and unread notifications after a reconnection', async () => {
    const missed = buildNotification();
    const {adapters, receiveMessage} = await registerChannel([
      missed,
      buildNotification({deliveredAt: '2027-02-08T13:00:00Z'}),
      buildNotification({readAt: '2027-02-08T13:00:00Z'}),
    ]);

    await receiveMessage({type: 'resync'});

    expect([...adapters.localNotifier.displayedNotifications.keys()]).toEqual([
      missed.id,
    ]);
  });

  it('displays a notification once when it is both missed and announced', async () => {
    const notification = buildNotification();
    const {adapters, sockets, receiveMessage} = await registerChannel([
      notification,
    ]);
    const onDisplay = jest.fn();
    adapters.localNotifier.onDisplay(onDisplay);

    sockets[0].emitMessage({type: 'resync'});
    await receiveMessage({
      type: 'notification',
      notificationId: notification.id,
    });

    expect(onDisplay).toHaveBeenCalledTimes(1);
  });

  it('reports a tap that precedes the subscription, as on a cold start', async () => {
    const {id, targetType, targetId, ...fields} = buildNotification();
    const {adapters, channel, receiveMessage} = await registerChannel([
      {id, targetType, targetId, ...fields},
    ]);
    await receiveMessage({type: 'notification', notificationId: id});
    const {displayedNotifications, pressNotification} = adapters.localNotifier;
    const handler = jest.fn();

    pressNotification(displayedNotifications.get(id)!.data);
    channel.onOpen(handler);

    expect(handler.mock.calls).toEqual([
      [{notificationId: id, targetType, targetId}],
    ]);
  });
});

describe('permissionState', () => {
  it.each([
    ['undetermined', 1],
    ['denied', 0],
    ['granted', 0],
  ] as const)('when %s, prompts %i times', async (state, promptCount) => {
    const {adapters, channel} = await registerChannel();
    adapters.localNotifier.setPermissionState(state);
    const requestPermission = jest.spyOn(
      adapters.localNotifier,
      'requestPermission',
    );

    await channel.permissionState();

    expect(requestPermission).toHaveBeenCalledTimes(promptCount);
  });
});
