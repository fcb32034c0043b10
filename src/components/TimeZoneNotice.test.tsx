import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../../dev/fake-api/records/appointments';
import {renderApp} from '../../dev/jest/renderApp';

async function renderListOnPhoneIn(timeZone: string) {
  await renderApp({
    account: {
      appointments: [buildAppointment({startsAt: '2027-07-12T16:00:00Z'})],
    },
    prepare: ({adapters}) =>
      jest.spyOn(adapters.device, 'getTimeZone').mockReturnValue(timeZone),
  });
  await screen.findByText('10:00');
}

it("labels the lawyer's zone when the phone is in another", async () => {
  await renderListOnPhoneIn('Europe/Madrid');

  expect(screen.getByText(/UTC-06:00/)).toBeOnTheScreen();
});

it("shows no label when the phone's zone has the same offset", async () => {
  await renderListOnPhoneIn('America/Monterrey');

  expect(screen.queryByText(/UTC/)).not.toBeOnTheScreen();
});
