import {act, screen, userEvent} from '@testing-library/react-native';
import type {FakeAccount} from '../../../dev/fake-api/account';
import {buildHearing} from '../../../dev/fake-api/records/agenda';
import {
  buildAppointment,
  buildProposal,
} from '../../../dev/fake-api/records/appointments';
import {
  buildBlock,
  buildSchedule,
  buildSlot,
} from '../../../dev/fake-api/records/calendar';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {pressButton} from '../../../dev/jest/pressButton';
import {
  closeApp,
  launchApp,
  openScreen,
  renderApp,
} from '../../../dev/jest/renderApp';
import {OFFICE_WEEK_RULES} from '../schedule/weeklyRules';

const FREE_SLOT_NAME = 'Tuesday 9, 10:00, Free';
const POLL_INTERVAL_MS = 30_000;

async function openAvailability(account: Partial<FakeAccount> = {}) {
  const environment = await renderApp({
    account: {
      schedule: buildSchedule({rules: OFFICE_WEEK_RULES}),
      slots: [buildSlot()],
      ...account,
    },
  });
  await openScreen('Home', {screen: 'Availability'});
  await screen.findByText(/^Today, /);
  return environment;
}

describe('grid', () => {
  it('counts the free slots of today and the next 14 days', async () => {
    await openAvailability();

    expect(screen.getByText('1 free slot in 15 days')).toBeVisible();
  });

  it("starts on the lawyer's date when UTC is already on the next one", async () => {
    jest.setSystemTime(new Date('2027-02-09T00:30:00Z'));

    await openAvailability({
      slots: [buildSlot({startsAt: '2027-02-09T01:00:00Z'})],
    });

    expect(
      screen.getByRole('button', {name: 'Monday 8, 19:00, Free'}),
    ).toBeVisible();
  });

  it('selects the day that is pressed in the strip', async () => {
    await openAvailability();

    await userEvent.press(screen.getByRole('tab', {name: /^Fri 12/}));

    expect(screen.getByRole('tab', {name: /^Fri 12/})).toBeSelected();
  });

  it('says that bookings are paused', async () => {
    await openAvailability({schedule: buildSchedule({isBookingPaused: true})});

    expect(
      await screen.findByText(/^Bookings are paused. Directory/),
    ).toBeVisible();
  });

  it('leads to Schedule Settings when there are no hours', async () => {
    await renderApp();
    await openScreen('Home', {screen: 'Availability'});
    await screen.findByText('You have no working hours yet');

    await pressButton('Set my hours');

    expect(await screen.findByText('Weekly hours')).toBeVisible();
  });

  it('loads after a retry', async () => {
    const {api} = await renderApp({account: {slots: [buildSlot()]}});
    const restoreRoute = api.failAlways('GET /availability', 'server_error');
    await openScreen('Home', {screen: 'Availability'});
    await screen.findByText("We couldn't load your availability");
    restoreRoute();

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', {name: FREE_SLOT_NAME}),
    ).toBeVisible();
  });

  it("shows yesterday's grid from today on after an offline restart", async () => {
    const environment = await openAvailability();
    await closeApp();
    jest.setSystemTime(new Date('2027-02-09T14:00:00Z'));
    environment.adapters.networkMonitor.setConnected(false);

    await launchApp(environment);
    await openScreen('Home', {screen: 'Availability'});

    expect(await screen.findByText('Today, Tuesday 9')).toBeVisible();
    expect(screen.queryByText('Monday 8')).toBeNull();
  });
});

describe('updates', () => {
  it('shows a booking when a live event arrives', async () => {
    const {account, pushChannel} = await openAvailability();
    account.appointments.push(buildAppointment());

    await act(() => pushChannel.emitMessage({type: 'resync'}));

    expect(
      await screen.findByRole('button', {name: /10:00, Rosa E., Booked/}),
    ).toBeVisible();
  });

  it.each([
    ['Availability', 3],
    ['Appointments', 1],
  ] as const)(
    'with the %s tab visible, has sent %i requests after a minute',
    async (tab, expectedCount) => {
      const {api} = await openAvailability();
      await openScreen('Home', {screen: tab});

      await act(() =>
        jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS + 500),
      );

      expect(api.getRequests('GET /availability')).toHaveLength(expectedCount);
    },
  );

  it('does not poll in the background', async () => {
    const {api, adapters} = await openAvailability();
    await act(() => adapters.appStateMonitor.setVisibility('background'));

    await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));

    expect(api.getRequests('GET /availability')).toHaveLength(1);
  });
});

describe('pressing a slot', () => {
  it.each([
    ['Booked', buildAppointment()],
    [
      'Proposed',
      buildAppointment({
        startsAt: '2027-02-10T16:00:00Z',
        proposal: buildProposal({proposedStartsAt: buildSlot().startsAt}),
      }),
    ],
  ])(
    'opens the appointment of a slot that is %s',
    async (state, appointment) => {
      await openAvailability({appointments: [appointment]});

      await pressButton(new RegExp(`^Tuesday 9, 10:00, .*${state}`));

      expect(await screen.findByText('History')).toBeVisible();
    },
  );

  it("opens the case of a hearing's slot", async () => {
    const caseFile = buildCase();
    const hearing = buildHearing(caseFile, {startsAt: buildSlot().startsAt});
    await openAvailability({cases: [caseFile], hearings: [hearing]});

    await pressButton('Tuesday 9, 10:00, Hearing');

    expect(await screen.findByText(caseFile.title)).toBeVisible();
  });

  it('frees a blocked slot by removing its block', async () => {
    await openAvailability({blocks: [buildBlock({reason: 'Notary'})]});
    await pressButton('Tuesday 9, 10:00, Notary, Blocked');
    await screen.findByText('10:00 – 12:00 · Notary');

    await pressButton('Remove block');

    expect(
      await screen.findByRole('button', {name: FREE_SLOT_NAME}),
    ).toBeVisible();
  });

  it('blocks a free slot', async () => {
    await openAvailability();
    await pressButton(FREE_SLOT_NAME);
    await pressButton('Block this slot');

    await pressButton('Block this time');

    expect(
      await screen.findByRole('button', {name: 'Tuesday 9, 10:00, Blocked'}),
    ).toBeVisible();
  });

  it.each([
    ['paused', 'Paused', /You paused bookings/],
    ['minimum_notice', 'Too soon', /your minimum notice/],
    ['max_advance', 'Too far', /your booking window/],
    ['buffer', 'Buffer', /your buffer between appointments/],
  ] as const)(
    'explains a slot closed by %s',
    async (closedReason, caption, explanation) => {
      await openAvailability({slots: [buildSlot({closedReason})]});

      await pressButton(`Tuesday 9, 10:00, ${caption}`);

      expect(await screen.findByText(explanation)).toBeOnTheScreen();
    },
  );

  it.each(['Book an appointment', 'Block this slot'])(
    'disables "%s" when offline',
    async name => {
      const {adapters} = await openAvailability();
      await act(() => adapters.networkMonitor.setConnected(false));

      await pressButton(FREE_SLOT_NAME);

      expect(await screen.findByRole('button', {name})).toBeDisabled();
    },
  );
});
