import { useNetworkState } from 'expo-network';

/** True until the system says otherwise. */
export function useHasNetwork(): boolean {
  return useNetworkState().isConnected !== false;
}
