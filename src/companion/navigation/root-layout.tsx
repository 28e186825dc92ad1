import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';

import { useLocalization } from '../i18n/use-localization';
import { useAppSelector } from '../store/hooks';
import { useStoreSync } from '../store/use-store-sync';
import { useSchemeName, useTheme } from '../theme';
import { AppStack } from './app-stack';
import { createBarButton } from './bar-button';
import { closeScreen } from './close-screen';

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
  const sheetOptions: NativeStackNavigationOptions = {
    title: '',
    presentation: 'modal',
    unstable_headerRightItems: () => [createBarButton(labels.close, closeScreen, 'close')],
  };

  // The launch screen stays until a navigator mounts, so no screen shows default settings first.
  if (isLoading) return null;
  return (
    <ThemeProvider value={theme}>
      <AppStack>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="phrase/[id]" options={{ title: t('phrase.title') }} />
        <Stack.Screen name="language" options={{ title: t('settings.language') }} />
        <Stack.Screen name="privacy" options={{ title: t('settings.privacy') }} />
        <Stack.Screen name="diagnostics" options={{ title: t('settings.diagnostics') }} />
        <Stack.Screen name="about" options={{ title: t('settings.about') }} />
        <Stack.Screen name="licenses" options={{ title: t('about.licenses') }} />
        <Stack.Screen name="license" options={{ title: '' }} />
        <Stack.Screen name="explanation" options={{ ...sheetOptions, title: labels.title }} />
        <Stack.Screen name="word" options={sheetOptions} />
        <Stack.Screen name="upgrade" options={{ ...sheetOptions, headerTransparent: true }} />
        <Stack.Screen name="link" options={sheetOptions} />
        <Stack.Screen name="+not-found" options={sheetOptions} />
      </AppStack>
    </ThemeProvider>
  );
}
