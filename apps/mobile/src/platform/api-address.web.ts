/** The page's own origin. Under Metro, which serves no API, the backend is on port 8080 of the same machine. */
export function apiAddress(): string {
  return __DEV__ ? `http://${location.hostname}:8080` : location.origin;
}
