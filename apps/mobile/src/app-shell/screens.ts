import type { Routes, TabRoutes } from '../navigation/routes.ts';
import type { ScreenLoader } from './lazy-screen.tsx';

interface Screen extends ScreenLoader {
  /** Its address under /app/. */
  path: string;
}

// One download for the whole feature: the web build moves whatever two lazy files share into the first one.
const loadRedressScreens = (): Promise<typeof import('../features/redress/screens.ts')> =>
  import('../features/redress/screens.ts');

export const TAB_SCREENS: Record<Exclude<keyof TabRoutes, 'Home'>, Screen> = {
  Bookmarks: {
    path: 'bookmarks',
    load: async () => (await import('../features/bookmarks/bookmarks-screen.tsx')).BookmarksScreen,
  },
  Requests: { path: 'requests', load: async () => (await loadRedressScreens()).RequestsScreen },
  Settings: {
    path: 'settings',
    load: async () => (await import('../features/settings/settings-screen.tsx')).SettingsScreen,
  },
};

export const STACK_SCREENS: Record<Exclude<keyof Routes, 'Tabs'>, Screen> = {
  Search: { path: 'search', load: async () => (await import('../features/search/search-screen.tsx')).SearchScreen },
  Item: { path: 'items/:id', load: async () => (await import('../features/content/item-screen.tsx')).ItemScreen },
  Recalls: {
    path: 'recalls',
    load: async () => (await import('../features/recalls/recalls-screen.tsx')).RecallsScreen,
  },
  Comparisons: {
    path: 'comparisons',
    load: async () => (await import('../features/comparisons/comparisons-screen.tsx')).ComparisonsScreen,
  },
  Safety: { path: 'safety', load: async () => (await import('../features/content/category-screens.tsx')).SafetyScreen },
  Prevention: {
    path: 'prevention',
    load: async () => (await import('../features/content/category-screens.tsx')).PreventionScreen,
  },
  Cases: { path: 'cases', load: async () => (await import('../features/content/category-screens.tsx')).CasesScreen },
  Sources: {
    path: 'sources',
    load: async () => (await import('../features/settings/sources-screen.tsx')).SourcesScreen,
  },
  Privacy: {
    path: 'privacy',
    load: async () => (await import('../features/settings/privacy-screen.tsx')).PrivacyScreen,
  },
  Redress: { path: 'redress', load: async () => (await loadRedressScreens()).RedressScreen },
  Guide: { path: 'guide', load: async () => (await loadRedressScreens()).GuideScreen },
  Advice: { path: 'guide/advice', load: async () => (await loadRedressScreens()).AdviceScreen },
  Deadline: { path: 'deadline', load: async () => (await loadRedressScreens()).DeadlineScreen },
  GymRefund: { path: 'gym-refund', load: async () => (await loadRedressScreens()).GymRefundScreen },
  RequestForm: { path: 'redress/form', load: async () => (await loadRedressScreens()).FormScreen },
  AddCase: { path: 'redress/track', load: async () => (await loadRedressScreens()).AddCaseScreen },
  Letter: { path: 'letter', load: async () => (await loadRedressScreens()).LetterScreen },
  Request: { path: 'requests/:id', load: async () => (await loadRedressScreens()).RequestScreen },
  Chat: { path: 'chat', load: async () => (await import('../features/assistant/chat-screen.tsx')).ChatScreen },
  Products: {
    path: 'products',
    load: async () => (await import('../features/products/products-screen.tsx')).ProductsScreen,
  },
  Move: { path: 'move', load: async () => (await import('../features/settings/move-screen.tsx')).MoveScreen },
  Check: { path: 'check', load: async () => (await import('../features/check/check-screen.tsx')).CheckScreen },
};
