import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { useAppContext } from '../app-context';
import { useLocalization } from '../i18n/use-localization';

/** From this iOS version, the system itself blurs what scrolls under a transparent bar. */
const SCROLL_EDGE_EFFECT_VERSION = 26;

const LARGE_TITLE_OPTIONS: NativeStackNavigationOptions = {
  headerLargeTitleEnabled: true,
  ...(parseInt(String(Platform.Version), 10) < SCROLL_EDGE_EFFECT_VERSION && {
    headerBlurEffect: 'systemChromeMaterial',
    headerLargeStyle: { backgroundColor: 'transparent' },
  }),
};

export function AppStack({ children }: PropsWithChildren) {
  const { stackOptions } = useAppContext();
  return (
    <Stack
      screenOptions={{
        headerShadowVisible: false,
        headerLargeTitleShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        ...stackOptions,
      }}
    >
      {children}
    </Stack>
  );
}

/** Each tab has its own stack, which gives it a native large title. */
export function createTabLayout(tab: 'setup' | 'phrases' | 'unknownWords' | 'settings') {
  return function TabLayout() {
    const { t } = useLocalization();
    return (
      <AppStack>
        <Stack.Screen name="index" options={{ ...LARGE_TITLE_OPTIONS, title: t(`tabs.${tab}`) }} />
      </AppStack>
    );
  };
}
