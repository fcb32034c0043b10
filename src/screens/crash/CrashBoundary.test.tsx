import {screen} from '@testing-library/react-native';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {pressButton} from '../../../dev/jest/pressButton';
import {renderApp} from '../../../dev/jest/renderApp';

describe('CrashBoundary', () => {
  it('leads back to Home, without the cached record that failed to render', async () => {
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const {account} = await renderApp({
      account: {appointments: [buildAppointment({client: undefined})]},
    });
    await screen.findByText('Something went wrong');

    account.appointments = [];
    await pressButton('Back to home');

    expect(
      await screen.findByText('No pending appointments'),
    ).toBeOnTheScreen();
  });
});
