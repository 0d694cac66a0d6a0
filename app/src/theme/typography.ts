/** The type scale, in the system font. */
import type { TextStyle } from 'react-native';
import { colors } from './colors';

export const typography = {
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  caption: { fontSize: 13, lineHeight: 18, color: colors.textSecondary },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  largeTitle: { fontSize: 31, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  display: { fontSize: 37, lineHeight: 44, fontWeight: '800', letterSpacing: -0.6 },
  hero: { fontSize: 45, lineHeight: 52, fontWeight: '800' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Caps system text scaling for figures in fixed-width slots. Body text is not capped. */
export const MAX_FIGURE_SCALE = 1.3;
