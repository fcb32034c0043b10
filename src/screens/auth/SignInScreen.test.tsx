import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import {pressButton} from '../../../dev/jest/pressButton';
import {closeApp, launchApp, renderApp} from '../../../dev/jest/renderApp';
import {submitSignIn} from '../../../dev/jest/signIn';

describe('SignInScreen', () => {
  it.each([
    ['irene.solis@example.com', 'irene.solis@example.com'],
    ['Irene.Solis@Example.com ', 'irene.solis@example.com'],
    ["ines.d'avila@example.com", "ines.d'avila@example.com"],
  ])(
    'opens Home for an approved lawyer who types "%s"',
    async (typedEmail, email) => {
      const {account} = await renderApp({
        isSignedIn: false,
        account: {profile: buildProfile({email})},
      });

      await submitSignIn(typedEmail, account.password);

      expect(
        await screen.findByText('No pending appointments'),
      ).toBeOnTheScreen();
    },
  );

  it('acceptance check 2: a wrong password shows its message and keeps the fields', async () => {
    const {account} = await renderApp({isSignedIn: false});

    await submitSignIn(account.profile.email, 'wrong-password');

    expect(
      await screen.findByText('Email or password is incorrect'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      account.profile.email,
    );
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'wrong-password',
    );
  });

  it.each([
    ['account_not_found', /no account with this email/],
    ['network', /No connection/],
    ['timeout', /No connection/],
    ['server_error', /problem is on our side/],
    ['rate_limited', /Too many attempts/],
    ['deletion_requested', /asked to delete this account/],
  ] as const)(
    'explains a login that fails with %s',
    async (failure, expectedMessage) => {
      const {api, account} = await renderApp({isSignedIn: false});
      api.failNext('POST /auth/login', failure);

      await submitSignIn(account.profile.email, account.password);

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
    },
  );

  it('shows an error on each invalid field and sends nothing', async () => {
    const {api} = await renderApp({isSignedIn: false});

    await submitSignIn('ana.robles', '');

    expect(await screen.findAllByRole('alert')).toHaveLength(2);
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  });

  it('sends the password with its spaces', async () => {
    const {api, account} = await renderApp({isSignedIn: false});

    await submitSignIn(account.profile.email, ' padded password ');

    expect(api.getRequests('POST /auth/login')).toMatchObject([
      {body: {password: ' padded password '}},
    ]);
  });

  it('sends one request for a double tap', async () => {
    const {api, account} = await renderApp({isSignedIn: false});
    api.delayResponses('POST /auth/login');

    await submitSignIn(account.profile.email, account.password);
    await pressButton('Sign in');

    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });

  it('offers a retry when the profile fails to load after the login', async () => {
    const {api, account} = await renderApp({isSignedIn: false});
    const restoreRoute = api.failAlways('GET /me', 'server_error');
    await submitSignIn(account.profile.email, account.password);
    await screen.findByText("We couldn't load your account");

    restoreRoute();
    await pressButton('Retry');

    expect(
      await screen.findByText('No pending appointments'),
    ).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const environment = await renderApp({isSignedIn: false, language: 'es'});

    await pressButton('English');
    await closeApp();
    await launchApp(environment);

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
