import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../data/api/query-client.ts';
import { prepareFeed } from '../data/content/feed.ts';
import { usePreferences } from '../data/preferences.ts';
import { common } from '../i18n/common.ts';
import { i18n, LanguageProvider } from '../i18n/strings.ts';
import { deviceLanguage } from '../platform/device-language.ts';
import { announceLanguage } from '../platform/page-language';
import { COLUMN_WIDTH, PALETTES, ThemeContext } from '../ui/theme.ts';
import { Toasts } from '../ui/toast.tsx';
import { linking } from './linking.ts';
import { RootNavigator } from './navigators.tsx';
import { startUpkeep } from './upkeep.ts';

const PAGE_TITLE = {
  formatter: (options?: { title?: string }): string =>
    [...new Set([options?.title ?? [], common.t('appName')].flat())].join(' · '),
};

export function App(): ReactNode {
  const { language = deviceLanguage(), textScale } = usePreferences();
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => ({ colors: PALETTES[dark ? 'dark' : 'light'], textScale }), [dark, textScale]);
  const base = dark ? DarkTheme : DefaultTheme;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // If storage cannot be read, the app still opens, with its defaults.
    void prepareFeed().then(() => setReady(true));
  }, []);
  useEffect(() => (ready ? startUpkeep() : undefined), [ready]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    announceLanguage(language);
  }, [language]);

  return (
    <SafeAreaProvider style={{ backgroundColor: theme.colors.ground }}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <LanguageProvider>
            <StatusBar style="auto" />
            <View style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}>
              {ready && (
                <NavigationContainer
                  linking={linking}
                  documentTitle={PAGE_TITLE}
                  theme={{ ...base, colors: { ...base.colors, background: theme.colors.ground } }}
                >
                  <RootNavigator />
                </NavigationContainer>
              )}
            </View>
            <Toasts />
          </LanguageProvider>
        </ThemeContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
