import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../platform/PlatformServices';

export function createConnectivity(netInfo: typeof NetInfo): Connectivity {
  // The default reachability probe on iOS contacts Google. Without it, only `isConnected` is valid.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      netInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
