import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports whether the device has a network at all: now, and at each change. */
export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
