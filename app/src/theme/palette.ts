/** Raw colour values. Components use the semantic tokens built from them. */
export const palette = {
  black: '#000000',
  navy950: '#08090E',
  navy900: '#111320',
  navy800: '#1A1D2D',
  navy700: '#252A3E',
  navy500: '#4E5472',
  gray400: '#8C93A8',
  gray300: '#A9AFC2',
  gray200: '#C9CEDC',
  gray50: '#F3F4F8',
  lime: '#C9F53A',
  olive: '#7C9829',
  violet: '#9D8CFF',
  red: '#FF6B7A',
  orange: '#FF9F45',
  yellow: '#FFC83D',
  brown: '#C98A5A',
  cyan: '#9BE7FF',
  teal: '#6FE3C1',
} as const;

/** Avatar backgrounds. Each has a contrast of at least 4.5:1 with `palette.gray50`. */
export const avatarPalette = [
  '#34506B',
  '#55652F',
  '#37652F',
  '#2F6558',
  '#65552F',
  '#65304B',
  '#45306B',
  '#2F6068',
] as const;
