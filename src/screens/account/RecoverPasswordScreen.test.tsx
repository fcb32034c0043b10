import {screen, userEvent} from '@testing-library/react-native';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';

async function openRecovery(typedEmail: string) {
  const environment = await renderApp({isSignedIn: false});
  await userEvent.paste(screen.getByLabelText('Email'), typedEmail);
  await pressButton('Forgot your password?');
  return environment;
}

it('sends the email that was typed on Sign in and shows the neutral message', async () => {
  const {api} = await openRecovery('Irene.Solis@Example.com ');

  await pressButton('Send link');

  expect(
    await screen.findByText(/If the account exists, a link was sent/),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/recover')).toMatchObject([
    {body: {email: 'Irene.Solis@Example.com'}},
  ]);
});

it.each(['rate_limited', 'server_error'] as const)(
  'shows the neutral message after %s',
  async failure => {
    const {api} = await openRecovery('irene@example.com');
    api.failNext('POST /auth/recover', failure);

    await pressButton('Send link');

    expect(await screen.findByText(/If the account exists/)).toBeOnTheScreen();
  },
);

it.each(['network', 'timeout'] as const)(
  'shows the connection error after a %s failure',
  async failure => {
    const {api} = await openRecovery('irene@example.com');
    api.failNext('POST /auth/recover', failure);

    await pressButton('Send link');

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
  },
);

it('refuses a malformed email without a request', async () => {
  const {api} = await openRecovery('irene@');

  await pressButton('Send link');

  expect(await screen.findByText('Enter a valid email')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/recover')).toEqual([]);
});

it('returns to the filled form when the mail did not arrive', async () => {
  await openRecovery('irene@example.com');
  await pressButton('Send link');

  await pressButton("I didn't get it");

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(
    'irene@example.com',
  );
});
