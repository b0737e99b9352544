import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** What the device believes. It can be wrong both ways, so a request is still worth trying. */
export async function isConnected(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

/** Returns the function that stops listening. */
export function onConnectionChange(listener: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
  return () => subscription.remove();
}
