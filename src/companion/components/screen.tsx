import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, MAX_CONTENT_WIDTH, SCREEN_MARGIN, useIsLargeText } from '../theme';

/** Keeps what follows a text field, its counter or its buttons, above the keyboard too. */
const KEYBOARD_OFFSET = 96;

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} satisfies ViewStyle;

/** The props that every scrolling screen and list shares. */
export const SCROLL_PROPS = {
  testID: 'scroll-view',
  contentInsetAdjustmentBehavior: 'automatic',
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { ...COLUMN_STYLE, paddingTop: 8, paddingBottom: 28 },
} as const;

/**
 * A scrolling column of sections. `footer` stays in view, except at the accessibility text sizes,
 * where it could cover the screen and so scrolls with the rest.
 */
export function Screen({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <>
      <KeyboardAwareScrollView {...SCROLL_PROPS} bottomOffset={KEYBOARD_OFFSET}>
        <View style={styles.sections}>
          {children}
          {footer && isLargeText && <View style={styles.footerColumn}>{footer}</View>}
        </View>
      </KeyboardAwareScrollView>
      {footer && !isLargeText && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, 24) }]}>
          <View style={[COLUMN_STYLE, styles.footerColumn]}>{footer}</View>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  sections: { gap: 20 },
  footer: {
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
  footerColumn: { gap: 8 },
}));
