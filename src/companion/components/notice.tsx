import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CARD_RADIUS, createStylesHook } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { WrappingRow } from './wrapping-row';

interface NoticeProps {
  title?: string;
  message?: string;
  /** "warning" marks something to act on. */
  kind?: 'warning' | 'info';
}

/** `children` are the buttons that lead on from the message. */
export function Notice({
  title,
  message,
  kind = 'warning',
  children,
}: PropsWithChildren<NoticeProps>) {
  const styles = useStyles();
  const color = kind === 'warning' ? 'warningText' : 'accent';
  useAnnouncement(title ?? message);
  return (
    <View style={[styles.notice, styles[kind]]}>
      <View accessible role="alert" style={styles.content}>
        <Icon name={kind} color={color} />
        <View style={styles.texts}>
          {title && (
            <Text variant="headline" color={color}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="callout" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children && (
        <View style={styles.actions}>
          <WrappingRow>{children}</WrappingRow>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { padding: 14, gap: 12, borderRadius: CARD_RADIUS, borderCurve: 'continuous' },
  warning: { backgroundColor: colors.warningBackground },
  info: { backgroundColor: colors.accentBackground },
  content: { flexDirection: 'row', gap: 10 },
  // Aligns the buttons with the text beside the icon.
  actions: { paddingLeft: 30 },
  texts: { flex: 1, gap: 2 },
}));
