import { AppState } from 'react-native';

/** Calls back as the app comes to the front or leaves it. Returns the function that stops listening. */
export function onForegroundChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
