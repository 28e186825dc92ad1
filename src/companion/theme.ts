import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import { type Theme, type ThemeColors, THEMES } from '../core/theme';

export type ColorName = keyof ThemeColors;

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on iPad. */
export const MAX_CONTENT_WIDTH = 680;
export const THAI_FONT_FAMILY = 'Thonburi';
export const PRESSED_STYLE = { opacity: 0.6 };

/** The font scale from which iOS counts a text size as an accessibility size. */
const ACCESSIBILITY_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  largeTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  callout: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 15 },
  thaiRow: { fontSize: 19, lineHeight: 30 },
  thaiChip: { fontSize: 24, lineHeight: 38 },
  thaiDetail: { fontSize: 46, lineHeight: 72 },
} satisfies Record<string, TextStyle>;

export const useSchemeName = () => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const useTheme = (): Theme => THEMES[useSchemeName()];

/** True at the accessibility text sizes, where side-by-side content is stacked. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= ACCESSIBILITY_FONT_SCALE;

/** Returns a hook that gives the styles of the current color scheme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: ThemeColors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return stylesByScheme[useSchemeName()];
  };
}
