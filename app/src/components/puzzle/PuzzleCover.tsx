import type { PuzzleRound } from '@runback/core/api/puzzle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Cover } from '../album/Cover';
import { FadeIn } from '../ui';
import { PixelGrid } from './PixelGrid';

/** Fractions of the window's height. They leave room for the latest guess, or for the result. */
const GRID_HEIGHT_FRACTION = 0.38;
const ANSWER_HEIGHT_FRACTION = 0.24;

/** The pixelated cover while the round is in progress, and the real one afterwards. */
export function PuzzleCover({ round: { grid, answer } }: { round: PuzzleRound }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();

  if (answer) {
    return (
      <FadeIn style={styles.centered}>
        <Cover path={answer.coverUrl} size={Math.floor(height * ANSWER_HEIGHT_FRACTION)} />
      </FadeIn>
    );
  }

  const size = Math.floor(Math.min(width - 2 * spacing.gutter, height * GRID_HEIGHT_FRACTION));
  return (
    <View
      accessible
      role="img"
      aria-label={t('puzzle.gridLabel', { size: grid.size })}
      style={[styles.centered, styles.grid]}
    >
      <PixelGrid grid={grid} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  grid: { backgroundColor: colors.raised, borderRadius: radii.lg, overflow: 'hidden' },
});
