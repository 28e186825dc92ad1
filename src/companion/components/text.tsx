import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { i18n } from '../../core/i18n/i18n';
import type { Language } from '../../engine/language';
import { type ColorName, TEXT_VARIANTS, THAI_FONT_FAMILY, useTheme } from '../theme';

type TextLanguage = Language | 'th';

/** The system font takes its Han glyphs from the device's language, not from the text's. */
const FONT_FAMILIES: Partial<Record<TextLanguage, string>> = {
  th: THAI_FONT_FAMILY,
  ja: 'Hiragino Sans',
  zh: 'PingFang SC',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  /** The language of the text, for VoiceOver and the font. The default is the interface's. */
  language?: TextLanguage;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  language,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontFamily = language && language !== i18n.language && FONT_FAMILIES[language];
  return (
    <NativeText
      accessibilityLanguage={language}
      lang={language}
      // As in UIKit labels: no orphan on the last line, and no break inside a Korean word.
      lineBreakStrategyIOS="standard"
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        fontFamily ? { fontFamily } : null,
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
