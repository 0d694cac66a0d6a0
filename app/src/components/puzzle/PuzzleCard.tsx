import { useNavigation } from '@react-navigation/native';
import { type DailyPuzzle, getDailyPuzzle } from '@runback/core/api/puzzle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDeadline } from '../../hooks/useDeadline';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { Card, Chevron, ListRow } from '../ui';
import { formatRoundStatus } from './formatRoundStatus';
import { IconTile } from './IconTile';

function PuzzleStatus({ puzzle: { round, endsAt } }: { puzzle: DailyPuzzle }): string {
  const { t } = useTranslation();
  const hasEnded = useDeadline(endsAt) === 0;
  if (!round) return t('puzzle.empty.title');
  if (hasEnded || round.guesses.length === 0) return t('puzzle.prompt');
  return joinDetails(formatRoundStatus(round), round.xp > 0 && t('common.xpGain', { xp: round.xp }));
}

/** Discover's link to the daily puzzle. The puzzle screen reports any loading error. */
export function PuzzleCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const puzzle = useApiQuery(getDailyPuzzle, {}).data;
  return (
    <Card isDense>
      <ListRow
        title={t('puzzle.dailyTitle')}
        subtitle={puzzle ? <PuzzleStatus puzzle={puzzle} /> : t('puzzle.prompt')}
        leading={<IconTile icon="extension-puzzle" color={colors.accent} />}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('DailyPuzzle')}
      />
    </Card>
  );
}
