import { addNetworkStateListener } from 'expo-network';

/** Returns the function that stops listening. */
export function onConnectionChange(listener: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
  return () => subscription.remove();
}
