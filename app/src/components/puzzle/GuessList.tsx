import type { PuzzleRound } from '@runback/core/api/puzzle';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Cover } from '../album/Cover';
import { ListRow, Section, Text } from '../ui';
import { IconTile, ROW_TILE_SIZE } from './IconTile';

function GuessRow({ album, isCorrect }: { album: AlbumCard; isCorrect: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={album.title}
      subtitle={album.artistCredit}
      leading={<Cover path={album.coverUrl} size={ROW_TILE_SIZE} />}
      trailing={
        <Text variant="captionStrong" color={isCorrect ? colors.accent : colors.danger}>
          {isCorrect ? t('puzzle.correct') : t('puzzle.wrong')}
        </Text>
      }
    />
  );
}

function SkippedRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('puzzle.skipped')}
      titleColor={colors.textSecondary}
      leading={<IconTile icon="play-skip-forward" color={colors.textMuted} />}
    />
  );
}

/** The round's guesses, latest first. */
export function GuessList({ round: { guesses, answer } }: { round: PuzzleRound }): ReactNode {
  const { t } = useTranslation();
  if (guesses.length === 0) return null;
  return (
    <Section title={t('puzzle.guesses')}>
      {guesses
        .map((album, index) =>
          album ? (
            <GuessRow key={index} album={album} isCorrect={album.id === answer?.id} />
          ) : (
            <SkippedRow key={index} />
          ),
        )
        .reverse()}
    </Section>
  );
}
