import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useLocalization } from '../i18n/use-localization';
import { useAppSelector } from '../store/hooks';
import { useStoreSync } from '../store/use-store-sync';
import { useSchemeName, useTheme } from '../theme';
import { AppStack, SHEET_OPTIONS } from './app-stack';

function useNavigationTheme() {
  const baseTheme = useSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text, separator } = useTheme().colors;
  const colors = { primary: accent, background, card: background, text, border: separator };
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
}

export function RootLayout() {
  const { t, labels } = useLocalization();
  const theme = useNavigationTheme();
  const isLoading = useAppSelector((state) => state.records.status === 'loading');
  useStoreSync();

  // The launch screen stays until a navigator mounts, so no screen shows default settings first.
  if (isLoading) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <AppStack>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="phrase/[id]" options={{ title: t('phrase.title') }} />
        <Stack.Screen name="language" options={{ title: t('settings.language') }} />
        <Stack.Screen name="privacy" options={{ title: t('settings.privacy') }} />
        <Stack.Screen name="diagnostics" options={{ title: t('settings.diagnostics') }} />
        <Stack.Screen name="about" options={{ title: t('settings.about') }} />
        <Stack.Screen name="explanation" options={{ ...SHEET_OPTIONS, title: labels.title }} />
        <Stack.Screen name="word" options={SHEET_OPTIONS} />
        <Stack.Screen name="upgrade" options={{ ...SHEET_OPTIONS, headerTransparent: true }} />
        <Stack.Screen name="link" options={SHEET_OPTIONS} />
        <Stack.Screen name="+not-found" options={SHEET_OPTIONS} />
      </AppStack>
    </ThemeProvider>
  );
}
