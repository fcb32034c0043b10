import {screen, userEvent} from '@testing-library/react-native';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

it("joins the call at the appointment's own link after it is overridden", async () => {
  const {adapters} = await openAppointment({
    mode: 'video',
    location: 'https://video.example.com/office',
  });
  await pressButton(/Video link/);
  await userEvent.paste(
    await screen.findByLabelText('Link'),
    ' https://video.example.com/rosa ',
  );
  await pressButton('Save');
  await screen.findByText('https://video.example.com/rosa');

  await pressButton('Join video call');

  expect(adapters.links.openedUrls).toEqual(['https://video.example.com/rosa']);
});

it("shows the server's field error under the link", async () => {
  const {api} = await openAppointment({mode: 'video'});
  api.failNext('PATCH /appointments/{id}', {
    code: 'validation_failed',
    fieldErrors: [{field: 'videoUrlOverride', code: 'invalid_url'}],
  });
  await pressButton(/Video link/);
  await userEvent.paste(
    await screen.findByLabelText('Link'),
    'http://video.example.com',
  );

  await pressButton('Save');

  expect(
    await screen.findByText('Enter a link that starts with https://'),
  ).toBeOnTheScreen();
});

it('clears the override when the address is emptied', async () => {
  const {appointment} = await openAppointment({
    addressOverride: 'Reforma 10',
    location: 'Reforma 10',
  });
  await pressButton(/Reforma 10/);
  await userEvent.clear(await screen.findByLabelText('Address'));

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(appointment.addressOverride).toBeNull();
});
