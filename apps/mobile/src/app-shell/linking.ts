import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../navigation/routes.ts';
import { STACK_SCREENS, TAB_SCREENS } from './screens.ts';

function pathsOf(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

function withoutUnlisted(path: string): string {
  return path.replace(/([?&])unlisted=[^&]*&?/g, '$1').replace(/[?&]$/, '');
}

export const linking: LinkingOptions<Routes> = {
  prefixes: ['consumersafety://'],
  config: {
    // A link opens its screen with Home beneath it, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Home: '', ...pathsOf(TAB_SCREENS) } }, ...pathsOf(STACK_SCREENS) },
  },
  // Addresses made by forms and URLSearchParams write a space as a plus.
  getStateFromPath: (path, config) =>
    getStateFromPath(
      withoutUnlisted(path).replace(/^\/?app(?=[/?]|$)/, '').replace(/\?.*/, (query) => query.replaceAll('+', '%20')),
      config,
    ),
  getPathFromState: (state, config) => `/app${withoutUnlisted(getPathFromState(state, config))}`,
};
