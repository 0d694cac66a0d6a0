import type { PuzzleRound } from '@runback/core/api/puzzle';
import type { RankMoves } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { AlbumRow } from '../album/AlbumRow';
import { XpSummary } from '../league/XpSummary';
import { Card, Chevron, Column, Text } from '../ui';
import { formatRoundStatus } from './formatRoundStatus';

/** `ranks` comes from the reply to the solving guess, so it is `null` when the round is reopened. */
export function RoundResult({ round, ranks }: { round: PuzzleRound; ranks: RankMoves | null }): ReactNode {
  return (
    <Column gap="md">
      <Text variant="headline" role="heading" align="center">
        {formatRoundStatus(round)}
      </Text>
      {round.answer && (
        <Card isDense>
          <AlbumRow album={round.answer} leading={null} trailing={<Chevron />} />
        </Card>
      )}
      <XpSummary xp={round.xp} ranks={ranks} />
    </Column>
  );
}
