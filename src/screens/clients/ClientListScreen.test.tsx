import {screen} from '@testing-library/react-native';
import {buildClient} from '../../../dev/fake-api/records/clients';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import {replaceText} from '../../../dev/jest/replaceText';

beforeEach(async () => {
  await renderApp({
    account: {clients: [buildClient({fullName: 'Pablo Zúñiga'})]},
  });
  await openScreen('Home', {screen: 'Cases'});
  await pressButton('Clients');
});

it('opens a listed client', async () => {
  await pressButton(/Pablo Zúñiga/);

  expect(
    await screen.findByRole('heading', {name: 'Pablo Zúñiga'}),
  ).toBeOnTheScreen();
});

it('opens the client that it creates', async () => {
  await pressButton('New client');
  await replaceText('Full name', 'Teresa Quiñones');

  await pressButton('Add client');

  expect(
    await screen.findByRole('heading', {name: 'Teresa Quiñones'}),
  ).toBeOnTheScreen();
});
