import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change, and returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // The default reachability probe calls a Google host. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
