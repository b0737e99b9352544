import Constants from 'expo-constants';

/** The backend's address, with no slash at its end. In development it runs on the machine that runs Metro. */
export function apiAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('This build has no backend: set EXPO_PUBLIC_API_URL.');
  return `http://${metroHost}:8080`;
}
