import {fireEvent, screen} from '@testing-library/react-native';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';

async function openCaseWithFee(agreedFeeCentavos: number | null) {
  const caseFile = buildCase({agreedFeeCentavos});
  await renderApp({account: {cases: [caseFile]}});
  await openScreen('CaseDetail', {caseId: caseFile.id});
}

async function saveAgreedFee(text: string) {
  await pressButton(/Collected \$/);
  await fireEvent.changeText(
    await screen.findByLabelText('Total for the case'),
    text,
  );
  await pressButton('Save');
}

it('makes an agreed fee a debt', async () => {
  await openCaseWithFee(null);

  await saveAgreedFee('25,000');

  expect(await screen.findByText('$25,000.00 owed')).toBeVisible();
});

it('clears the agreed fee when the field is emptied', async () => {
  await openCaseWithFee(2_500_000);

  await saveAgreedFee(' ');

  expect(await screen.findByText('No agreed fee')).toBeVisible();
});

it('refuses an agreed fee that is not an amount', async () => {
  await openCaseWithFee(2_500_000);

  await saveAgreedFee('25 mil');

  expect(
    await screen.findByText('Enter an amount, such as 800.00'),
  ).toBeOnTheScreen();
});

it('changes the agreed fee twice without a version conflict', async () => {
  await openCaseWithFee(null);
  await saveAgreedFee('25,000');
  await screen.findByText('$25,000.00 owed');

  await saveAgreedFee('30,000');

  expect(await screen.findByText('$30,000.00 owed')).toBeVisible();
});

it('subtracts a payment from the balance', async () => {
  await openCaseWithFee(2_500_000);
  await pressButton('Record payment');
  await fireEvent.changeText(await screen.findByLabelText('Amount'), '8000');

  await pressButton('Save payment');

  await screen.findByText('Payment recorded');
  expect(await screen.findByText('$17,000.00 owed')).toBeVisible();
});
