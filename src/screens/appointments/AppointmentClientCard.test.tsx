import {screen} from '@testing-library/react-native';
import {generateId} from '../../../dev/fake-api/ids';
import {buildAppointmentClient} from '../../../dev/fake-api/records/appointments';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {openAppointment} from '../../../dev/jest/openAppointment';
import {pressButton} from '../../../dev/jest/pressButton';

it('shows markup in a name and the lines of a note literally', async () => {
  const fullName = "Inés D'Ávila & Hijos <Norte>, S.C.";
  const clientNote = `${fullName}\nSegunda línea`;

  await openAppointment({
    client: buildAppointmentClient({fullName}),
    clientNote,
  });

  expect(screen.getByText(fullName)).toBeOnTheScreen();
  expect(
    screen.getByText(`“${clientNote}”`, {normalizer: text => text}),
  ).toBeOnTheScreen();
});

it('calls the client', async () => {
  const {adapters} = await openAppointment();

  await pressButton('Call');

  expect(adapters.links.openedUrls).toEqual(['tel:+525655500142']);
});

it.each(['WhatsApp', 'Email'])(
  'prefills %s with a reminder that omits the matter',
  async name => {
    const {adapters} = await openAppointment(
      {
        clientNote: 'Divorcio',
        location: 'Reforma 10',
        caseFile: {id: generateId(), title: 'Divorcio', status: 'open'},
      },
      {profile: buildProfile({locale: 'en'})},
    );

    await pressButton(name);

    const link = decodeURIComponent(adapters.links.openedUrls[0]);
    expect(link).toContain(
      'on Tuesday, February 9 at 10:00.\nLocation: Reforma 10',
    );
    expect(link).not.toContain('Divorcio');
  },
);

it("writes the reminder in the account's language, not the phone's", async () => {
  const {adapters} = await openAppointment(
    {},
    {profile: buildProfile({locale: 'es'})},
  );

  await pressButton('WhatsApp');

  expect(decodeURIComponent(adapters.links.openedUrls[0])).toContain(
    'martes 9 de febrero a las 10:00',
  );
});

it('says so when no app opens the link', async () => {
  const {adapters} = await openAppointment();
  jest
    .spyOn(adapters.links, 'openUrl')
    .mockRejectedValue(new Error('No handler for mailto'));

  await pressButton('Email');

  expect(
    await screen.findByText('No app on this phone can open that link'),
  ).toBeOnTheScreen();
});
