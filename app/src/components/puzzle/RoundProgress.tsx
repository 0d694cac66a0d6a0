import type { PuzzleRound } from '@runback/core/api/puzzle';
import { getSolveXp, MAX_GUESS_COUNT } from '@runback/core/puzzle';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Column, Pill, ProgressBar, Row, Text } from '../ui';
import { formatRoundStatus } from './formatRoundStatus';

/** The current guess of a round in progress, and the XP that it would earn. */
export function RoundProgress({ round }: { round: PuzzleRound }): ReactNode {
  const { t } = useTranslation();
  const guessCount = round.guesses.length;
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between">
        <Text variant="heading" role="heading">
          {formatRoundStatus(round)}
        </Text>
        <Pill
          label={t('puzzle.worth', { xp: getSolveXp(round.mode, guessCount + 1) })}
          color={colors.accent}
        />
      </Row>
      <Row gap="xs">
        {range(MAX_GUESS_COUNT).map((index) => (
          <Column key={index} fill>
            <ProgressBar
              fraction={index <= guessCount ? 1 : 0}
              color={index < guessCount ? colors.danger : colors.accent}
            />
          </Column>
        ))}
      </Row>
      {guessCount === 0 && <Text color={colors.textSecondary}>{t('puzzle.instructions')}</Text>}
    </Column>
  );
}
