import type {FakeAccount} from '../../dev/fake-api/account';
import {buildHearing} from '../../dev/fake-api/records/agenda';
import {buildAppointment} from '../../dev/fake-api/records/appointments';
import {buildCase} from '../../dev/fake-api/records/cases';
import {buildNotification} from '../../dev/fake-api/records/notifications';
import {createFakeEnvironment} from '../../dev/fakeEnvironment';
import {ConnectionError} from '../api/errors';
import {runBackgroundSync} from './backgroundSync';

async function createPhone(
  records: Partial<FakeAccount> = {appointments: [buildAppointment()]},
) {
  const environment = await createFakeEnvironment({account: records});
  const {adapters} = environment;
  return {
    ...environment,
    // A copy of `adapters` gets new services, as a new headless process does.
    runInNewProcess: () => runBackgroundSync({...adapters}),
    listReminders: adapters.localNotifier.listScheduledNotifications,
    getStoredText: () => [...adapters.cacheStorage.entries.values()].join(),
  };
}

describe('runBackgroundSync', () => {
  it("displays a missed notification in the phone's language", async () => {
    const notification = buildNotification();
    const {adapters, runInNewProcess} = await createPhone({
      notifications: [notification],
    });

    await runInNewProcess();

    expect(
      adapters.localNotifier.displayedNotifications.get(notification.id),
    ).toMatchObject({
      title: notification.title,
      body: 'Tap to see the details.',
    });
  });

  it('schedules a reminder one hour before an appointment', async () => {
    const {runInNewProcess, listReminders} = await createPhone({
      appointments: [
        buildAppointment({startsAt: '2027-02-09T16:00:00Z', mode: 'video'}),
      ],
    });

    await runInNewProcess();

    expect(await listReminders()).toMatchObject([
      {
        firesAt: '2027-02-09T15:00:00.000Z',
        title: 'You have a video appointment',
        body: 'Today at 10:00',
      },
    ]);
  });

  it('schedules a reminder of a hearing that opens its case', async () => {
    const caseFile = buildCase();
    const {runInNewProcess, listReminders} = await createPhone({
      cases: [caseFile],
      hearings: [buildHearing(caseFile)],
    });

    await runInNewProcess();

    expect(await listReminders()).toMatchObject([
      {title: 'You have a hearing', data: {url: `foja://case/${caseFile.id}`}},
    ]);
  });

  it('schedules no reminder without the notification permission', async () => {
    const {adapters, runInNewProcess, listReminders} = await createPhone();
    adapters.localNotifier.setPermissionState('denied');

    await runInNewProcess();

    expect(await listReminders()).toEqual([]);
  });

  it('stores the notes of an open case', async () => {
    const {runInNewProcess, getStoredText} = await createPhone({
      cases: [buildCase({notes: 'Bring the payslips.'})],
    });

    await runInNewProcess();

    expect(getStoredText()).toContain('Bring the payslips.');
  });

  it('stores the case of a hearing even if the list of open cases lacks it', async () => {
    const caseFile = buildCase({
      status: 'closed',
      notes: 'Bring the payslips.',
    });
    const {runInNewProcess, getStoredText} = await createPhone({
      cases: [caseFile],
      hearings: [buildHearing(caseFile)],
    });

    await runInNewProcess();

    expect(getStoredText()).toContain('Bring the payslips.');
  });

  it.each([
    {elapsedHours: 11, requestCount: 1},
    {elapsedHours: 13, requestCount: 2},
  ])(
    'has fetched a case $requestCount times after a sync $elapsedHours hours later',
    async ({elapsedHours, requestCount}) => {
      const {api, runInNewProcess} = await createPhone({cases: [buildCase()]});
      await runInNewProcess();
      jest.setSystemTime(Date.now() + elapsedHours * 3_600_000);

      await runInNewProcess();

      expect(api.getRequests('GET /cases/{id}')).toHaveLength(requestCount);
    },
  );

  it('finds an upcoming appointment behind a full page of overdue ones', async () => {
    const overdueAppointments = Array.from({length: 100}, () =>
      buildAppointment({startsAt: '2027-01-04T16:00:00Z'}),
    );
    const {runInNewProcess, listReminders} = await createPhone({
      appointments: [...overdueAppointments, buildAppointment()],
    });

    await runInNewProcess();

    expect(await listReminders()).toHaveLength(1);
  });

  it('removes the reminder of an appointment that the client canceled', async () => {
    const {account, runInNewProcess, listReminders} = await createPhone();
    await runInNewProcess();

    account.appointments[0].status = 'canceled';
    await runInNewProcess();

    expect(await listReminders()).toEqual([]);
  });

  it('stores what it fetched before it resolves', async () => {
    const {account, runInNewProcess, getStoredText} = await createPhone();

    await runInNewProcess();

    expect(getStoredText()).toContain(account.appointments[0].id);
  });

  it('keeps the reminders when the appointments fail to load', async () => {
    const {api, runInNewProcess, listReminders} = await createPhone();
    await runInNewProcess();

    api.failAlways('GET /appointments', 'server_error');
    await runInNewProcess();

    expect(await listReminders()).toHaveLength(1);
  });

  it('keeps the session when offline', async () => {
    const {adapters, runInNewProcess} = await createPhone();
    adapters.networkMonitor.setConnected(false);

    await expect(runInNewProcess()).rejects.toThrow(ConnectionError);

    expect(await adapters.tokenStore.loadTokens()).not.toBeNull();
  });

  it('erases the reminders and appointments of a lawyer who lost approval', async () => {
    const {account, runInNewProcess, listReminders, getStoredText} =
      await createPhone();
    await runInNewProcess();

    account.profile.approvalStatus = 'pending';
    await runInNewProcess();

    expect(await listReminders()).toEqual([]);
    expect(getStoredText()).not.toContain(account.appointments[0].id);
  });

  it('erases everything when the session was revoked', async () => {
    const {api, adapters, runInNewProcess, listReminders, getStoredText} =
      await createPhone();
    await runInNewProcess();

    api.sessions.revokeSessions();
    await expect(runInNewProcess()).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(0);

    expect(await adapters.tokenStore.loadTokens()).toBeNull();
    expect(await listReminders()).toEqual([]);
    expect(getStoredText()).toBe('');
  });

  it('sends the logout of a sign-out that was made offline', async () => {
    const {api, account, adapters} = await createFakeEnvironment({
      isSignedIn: false,
    });
    const {accessToken, refreshToken} = api.sessions.createSession(account);
    await adapters.signedOutTokenStore.saveTokens({accessToken, refreshToken});

    await runBackgroundSync(adapters);

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      {body: {refreshToken}},
    ]);
  });

  it('sends no request when signed out', async () => {
    const {api, adapters} = await createFakeEnvironment({isSignedIn: false});

    await runBackgroundSync(adapters);

    expect(api.getRequests('GET /me')).toEqual([]);
  });
});
