import {CommonActions} from '@react-navigation/native';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import App from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {AppStackParamList} from '../../src/types/navigation';
import {
  createFakeEnvironment,
  type FakeEnvironment,
  type FakeEnvironmentOptions,
} from '../fakeEnvironment';

/** The query persister writes at most once in this interval. */
const CACHE_WRITE_INTERVAL_MS = 1_000;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app as a new process would, and resolves when it has chosen its first screen. */
export async function launchApp({adapters}: FakeEnvironment): Promise<void> {
  const hideSplashScreen = jest.fn(adapters.hideSplashScreen);
  await render(<App adapters={{...adapters, hideSplashScreen}} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  // React Query reports the fetched profile from a timer.
  await advanceTime(0);
}

/** Stops the app. Only what it wrote to the phone's storage reaches the next `launchApp`. */
export async function closeApp(): Promise<void> {
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  await screen.unmount();
}

/** Renders the whole app on fakes. By default an approved lawyer is signed in, in English. */
export async function renderApp(
  options?: FakeEnvironmentOptions,
): Promise<FakeEnvironment> {
  const environment = await createFakeEnvironment(options);
  await launchApp(environment);
  return environment;
}

export async function openScreen<Name extends keyof AppStackParamList>(
  name: Name,
  params?: AppStackParamList[Name],
): Promise<void> {
  await act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
