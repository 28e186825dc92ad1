import { SymbolView, type SymbolViewProps } from 'expo-symbols';
import { Image, useWindowDimensions, View } from 'react-native';

import { type ColorName, useTheme } from '../theme';

const MAX_ICON_SCALE = 1.5;

export const SYMBOLS = {
  back: { ios: 'chevron.left', web: 'arrow_back_ios_new' },
  bookmark: { ios: 'bookmark', web: 'bookmark' },
  chart: { ios: 'chart.bar', web: 'bar_chart' },
  check: { ios: 'checkmark', web: 'check' },
  checkCircle: { ios: 'checkmark.circle.fill', web: 'check_circle' },
  chevronDown: { ios: 'chevron.down', web: 'keyboard_arrow_down' },
  chevronRight: { ios: 'chevron.right', web: 'chevron_right' },
  chevronUp: { ios: 'chevron.up', web: 'keyboard_arrow_up' },
  clock: { ios: 'clock', web: 'schedule' },
  close: { ios: 'xmark', web: 'close' },
  device: { ios: 'iphone', web: 'smartphone' },
  download: { ios: 'arrow.down.circle', web: 'download' },
  externalLink: { ios: 'arrow.up.right', web: 'north_east' },
  gear: { ios: 'gearshape', web: 'settings' },
  globe: { ios: 'globe', web: 'language' },
  hidden: { ios: 'eye.slash', web: 'visibility_off' },
  history: { ios: 'clock.arrow.circlepath', web: 'history' },
  info: { ios: 'info.circle', web: 'info' },
  katakana: { ios: 'character.phonetic', web: 'language_japanese_kana' },
  link: { ios: 'link', web: 'link' },
  list: { ios: 'list.number', web: 'format_list_numbered' },
  lock: { ios: 'lock.fill', web: 'lock' },
  note: { ios: 'note.text', web: 'sticky_note_2' },
  paste: { ios: 'doc.on.clipboard', web: 'content_paste' },
  pending: { ios: 'circle.dashed', web: 'pending' },
  privacy: { ios: 'hand.raised', web: 'back_hand' },
  restore: { ios: 'arrow.clockwise', web: 'refresh' },
  safari: { ios: 'safari', web: 'explore' },
  search: { ios: 'magnifyingglass', web: 'search' },
  share: { ios: 'square.and.arrow.up', web: 'ios_share' },
  speaker: { ios: 'speaker.wave.2', web: 'volume_up' },
  storage: { ios: 'internaldrive', web: 'database' },
  textSearch: { ios: 'text.magnifyingglass', web: 'manage_search' },
  translate: { ios: 'character.bubble', web: 'translate' },
  trash: { ios: 'trash', web: 'delete' },
  upgrade: { ios: 'sparkles', web: 'auto_awesome' },
  warning: { ios: 'exclamationmark.triangle', web: 'warning' },
  waveform: { ios: 'waveform', web: 'graphic_eq' },
} satisfies Record<string, SymbolViewProps['name']>;

export type IconName = keyof typeof SYMBOLS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it has the label. It grows with the text size. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <SymbolView name={SYMBOLS[name]} size={size * scale} tintColor={colors[color]} />
    </View>
  );
}

/** An icon on a tinted rounded square. */
export function IconTile({ name, size = 20, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        padding: size * 0.36,
        borderRadius: size * 0.5,
        borderCurve: 'continuous',
        backgroundColor: colors.accentBackground,
      }}
    >
      <Icon name={name} size={size} color={color} />
    </View>
  );
}

export function AppIcon({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
