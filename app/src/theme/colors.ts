/** Semantic colours. */
import type { Outcome } from '@runback/core/duel';
import type { Tier } from '@runback/core/league';
import { isClassic } from '@runback/core/score';
import { flameLevel } from '@runback/core/streak';
import type { Metal } from '@runback/core/trophy';
import { avatarPalette, palette } from './palette';

export const colors = {
  backdrop: palette.black,
  page: palette.navy950,
  card: palette.navy900,
  raised: palette.navy800,
  control: palette.navy700,
  inactive: palette.navy500,
  text: palette.gray50,
  textSecondary: palette.gray300,
  textMuted: palette.gray400,
  accent: palette.lime,
  accentMuted: palette.olive,
  onAccent: palette.navy950,
  opponent: palette.violet,
  danger: palette.red,
  warning: palette.orange,
  gold: palette.yellow,
} as const;

export const metalColors: Record<Metal, string> = {
  bronze: palette.brown,
  silver: palette.gray200,
  gold: palette.yellow,
  diamond: palette.cyan,
};

export const tierColors: Record<Tier, string> = {
  Bronze: metalColors.bronze,
  Silver: metalColors.silver,
  Gold: metalColors.gold,
  Platinum: palette.teal,
  Diamond: metalColors.diamond,
  Legend: palette.violet,
};

export const outcomeColors: Record<Outcome, string> = {
  won: colors.accent,
  drawn: colors.textSecondary,
  lost: colors.danger,
};

const FLAME_COLORS = [colors.textMuted, palette.orange, palette.red, palette.violet, palette.cyan];

export function getScoreColor(score: number | null | undefined): string {
  'worklet';
  if (typeof score !== 'number') return colors.textMuted;
  if (score < 4) return colors.danger;
  if (score < 7) return colors.warning;
  return isClassic(score) ? colors.gold : colors.accent;
}

export function getFlameColor(streak: number): string {
  return FLAME_COLORS[flameLevel(streak)] ?? colors.textMuted;
}

/** `id` is a UUID. */
export function getAvatarColor(id: string): string {
  return avatarPalette[parseInt(id.slice(-2), 16) % avatarPalette.length] ?? colors.control;
}
