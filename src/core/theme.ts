import type { Tone } from '../engine/readings/ipa';

const LIGHT_COLORS = {
  background: '#F4F2F9',
  card: '#FFFFFF',
  separator: '#E4E0EE',
  text: '#1B1626',
  secondaryText: '#625B73',
  accent: '#6A35D9',
  textOnAccent: '#FFFFFF',
  accentBackground: '#EDE5FF',
  warningText: '#8A4B00',
  warningBackground: '#FFF1DC',
  success: '#16794A',
  destructive: '#C62839',
};

export type ThemeColors = typeof LIGHT_COLORS;

export interface Theme {
  colors: ThemeColors;
  toneColors: Record<Tone, string>;
}

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    colors: LIGHT_COLORS,
    toneColors: {
      mid: '#4A4459',
      low: '#1D62C9',
      falling: '#C42B4B',
      high: '#A55200',
      rising: '#13784A',
    },
  },
  dark: {
    colors: {
      background: '#121017',
      card: '#1F1B29',
      separator: '#332D42',
      text: '#F3F0FA',
      secondaryText: '#ABA3BF',
      accent: '#B598FF',
      textOnAccent: '#1B1033',
      accentBackground: '#31264F',
      warningText: '#FFC477',
      warningBackground: '#3A2A12',
      success: '#62D69B',
      destructive: '#FF8794',
    },
    toneColors: {
      mid: '#D4CEE3',
      low: '#7DB4FF',
      falling: '#FF8CA1',
      high: '#FFB866',
      rising: '#62D69B',
    },
  },
};

/** Each tone's pitch over time, as SVG path data in TONE_CONTOUR_VIEW_BOX. */
export const TONE_CONTOURS: Record<Tone, string> = {
  mid: 'M4 14 H44',
  low: 'M4 17 Q20 23 44 24',
  falling: 'M4 9 Q24 -3 44 24',
  high: 'M4 12 Q28 13 44 3',
  rising: 'M4 18 Q26 33 44 5',
};
export const TONE_CONTOUR_VIEW_BOX = '0 0 48 28';
