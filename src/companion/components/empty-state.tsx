import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile } from './icon';
import { Text } from './text';

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message?: string }>;

/** Fills a screen that has no content, or that failed. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.container, { paddingTop: height * 0.12 }]}>
      <IconTile name={icon} size={52} />
      <Text role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </Text>
      {message && (
        <Text variant="callout" color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      <View style={[styles.spaced, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 24 },
  actions: { minWidth: 160, maxWidth: '100%' },
  spaced: { marginTop: 10 },
});
