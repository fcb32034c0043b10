import {screen} from '@testing-library/react-native';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {replaceText} from '../../../dev/jest/replaceText';
import {selectOption} from '../../../dev/jest/selectOption';

async function startCase(title: string) {
  const client = buildClient({fullName: 'Pablo Zúñiga'});
  const environment = await renderApp({
    account: {clients: [client, buildClient({fullName: 'Irene Solís'})]},
  });
  await openScreen('NewCase');
  await pressButton(/Pablo Zúñiga/);
  await replaceText('Title', title);
  return {...environment, client};
}

it('creates a case for the picked client and opens it', async () => {
  const {account, client} = await startCase(' Amparo indirecto ');
  await selectOption(/^Practice area/, 'Amparo');

  await pressButton('Create case');

  expect(
    await screen.findByRole('heading', {name: 'Amparo indirecto'}),
  ).toBeOnTheScreen();
  expect(account.cases).toMatchObject([
    {
      clientId: client.id,
      title: 'Amparo indirecto',
      practiceArea: 'amparo',
      court: null,
    },
  ]);
});

it.each([
  ['a blank title', '  ', 'This field is required'],
  [
    'a title of 121 characters',
    'a'.repeat(121),
    'Enter at most 120 characters',
  ],
])('refuses %s', async (_description, title, expectedError) => {
  const {account} = await startCase(title);

  await pressButton('Create case');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(account.cases).toEqual([]);
});

it('warns while the typed opposing party matches a client', async () => {
  await startCase('Divorcio');

  await replaceText('Opposing party', 'Irene Solís');

  expect(
    await screen.findByText(
      /The opposing party matches your client Irene Solís/,
    ),
  ).toBeOnTheScreen();
});

it('repeats the same id when retrying after a failure', async () => {
  const {api} = await startCase('Divorcio');
  api.failNext('POST /cases', 'server_error');
  await pressButton('Create case');
  await screen.findByText(/The problem is on our side/);

  await pressButton('Create case');

  await screen.findByText('Case created');
  const [firstRequest, secondRequest] = api.getRequests('POST /cases');
  expect(firstRequest.body).toMatchObject({id: expect.any(String)});
  expect(secondRequest.body).toEqual(firstRequest.body);
});
