import {AppState} from 'react-native';
import {appStateMonitor} from './appStateMonitor';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (state, expected) => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
