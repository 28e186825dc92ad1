import { NativeTabs } from 'expo-router/unstable-native-tabs';

import { useLocalization } from '../i18n/use-localization';
import { useTheme } from '../theme';

const TABS = [
  { name: 'setup', labelKey: 'tabs.setup', symbol: 'safari' },
  { name: 'phrases', labelKey: 'tabs.phrases', symbol: 'bookmark' },
  { name: 'unknown-words', labelKey: 'tabs.unknownWords', symbol: 'questionmark.circle' },
  { name: 'settings', labelKey: 'tabs.settings', symbol: 'gearshape' },
] as const;

export function TabsLayout() {
  const { t } = useLocalization();
  return (
    // Before iOS 26, the bar misses the scroll edge of a FlatList and stays transparent over its rows.
    <NativeTabs tintColor={useTheme().colors.accent} disableTransparentOnScrollEdge>
      {TABS.map(({ name, labelKey, symbol }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={{ default: symbol, selected: `${symbol}.fill` }} />
          <NativeTabs.Trigger.Label>{t(labelKey)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
