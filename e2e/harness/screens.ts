import { STACK_SCREENS, TAB_SCREENS } from '../../apps/mobile/src/app-shell/screens.ts';

// The states of a screen that its bare address does not show. An address with a parameter must be listed.
const STATES = {
  search: ['search', 'search?q=formula', 'search?q=zxqvbnm'],
  'items/:id': [
    'sample-domestic-1',
    'sample-comparison-1',
    'sample-comparison-2',
    'sample-case-1',
    'guide-gym-contracts',
  ].map((id) => `items/${id}`),
  'requests/:id': ['requests/none'],
  check: ['check', 'check?code=CB999R001-0001'],
  deadline: ['deadline', 'deadline?channel=door&received=2026-02-02'],
};

/** An address for every screen of the app, Home included. */
export const SCREEN_PATHS = [
  '',
  ...Object.values({ ...TAB_SCREENS, ...STACK_SCREENS }).map(({ path }) => path),
].flatMap((path) => STATES[path] ?? [path]);
