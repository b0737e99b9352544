import { findFocusedRoute, getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Routes } from '../navigation/routes.ts';
import { notifications } from '../platform/notifications';
import { STACK_SCREENS, TAB_SCREENS } from './screens.ts';

const SCHEME = 'consumersafety://';

function pathsOf(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

function withoutUnlisted(path: string): string {
  return path.replace(/([?&])unlisted=[^&]*&?/g, '$1').replace(/[?&]$/, '');
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [SCHEME],
  subscribe(listener) {
    const links = Linking.addEventListener('url', ({ url }) => listener(url));
    const stopTaps = notifications.onOpen((path) => setTimeout(() => listener(SCHEME + path)));
    return () => {
      links.remove();
      stopTaps();
    };
  },
  config: {
    // A link opens its screen with Home beneath it, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Home: '', ...pathsOf(TAB_SCREENS) } }, ...pathsOf(STACK_SCREENS) },
  },
  getStateFromPath(address, config) {
    // Addresses made by forms and URLSearchParams write a space as a plus.
    const path = withoutUnlisted(address)
      .replace(/^\/?app(?=[/?]|$)/, '')
      .replace(/\?.*/, (query) => query.replaceAll('+', '%20'));
    // Most launches, which are spared compiling a pattern for every screen.
    if (path === '/') return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] };
    const state = getStateFromPath(path, config);
    // The library would put this path back in the address bar as it is, without /app.
    Object.assign((state && findFocusedRoute(state)) ?? {}, { path: undefined });
    return state;
  },
  getPathFromState: (state, config) => `/app${withoutUnlisted(getPathFromState(state, config))}`,
};
