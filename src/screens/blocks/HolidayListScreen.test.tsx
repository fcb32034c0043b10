import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildHoliday} from '../../../dev/fake-api/records/calendar';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openHolidays() {
  const environment = await renderApp({
    account: {holidays: [buildHoliday('2027-05-01', 'Labor Day')]},
  });
  await openScreen('HolidayList');
  return environment;
}

it('blocks the whole holiday with one tap', async () => {
  const {account} = await openHolidays();

  await pressButton('Block Saturday, May 1');

  await screen.findByText('Blocked');
  expect(account.blocks).toMatchObject([
    {
      startsAt: '2027-05-01T06:00:00Z',
      endsAt: '2027-05-02T06:00:00Z',
      reason: 'Labor Day',
    },
  ]);
});

it('lists the appointments that prevent the block', async () => {
  const {api} = await openHolidays();
  api.failNext('POST /blocks', {
    code: 'block_conflict',
    conflicts: [buildAppointment({startsAt: '2027-05-01T16:00:00Z'})],
  });

  await pressButton('Block Saturday, May 1');

  expect(await screen.findByText('Rosa Elena Castañeda')).toBeVisible();
});
