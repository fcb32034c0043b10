import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe polls a Google host on iOS. The API client detects an unreachable server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null until the OS has reported a state.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
