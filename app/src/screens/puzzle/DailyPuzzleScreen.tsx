import { useNavigation } from '@react-navigation/native';
import { getDailyPuzzle, type PuzzleRound } from '@runback/core/api/puzzle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundView } from '../../components/puzzle/RoundView';
import { StartRoundButton } from '../../components/puzzle/StartRoundButton';
import { EmptyState, PageSkeleton, QueryScrollView, Screen, Text } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useDeadline } from '../../hooks/useDeadline';
import { formatTimeSpan } from '../../utils/formatTime';

function DailyRound({ round, endsAt }: { round: PuzzleRound; endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingMs = useDeadline(endsAt);

  const resultFooter = (
    <>
      {remainingMs > 0 && (
        <Text variant="caption" align="center">
          {t('puzzle.nextDaily', { span: formatTimeSpan(remainingMs) })}
        </Text>
      )}
      <StartRoundButton
        label={t('puzzle.playUnlimited')}
        onStarted={() => navigation.navigate('UnlimitedPuzzle')}
      />
    </>
  );
  return <RoundView key={round.id} round={round} resultFooter={resultFooter} />;
}

export function DailyPuzzleScreen(): ReactNode {
  const { t } = useTranslation();
  const puzzleQuery = useApiQuery(getDailyPuzzle, {}, ALWAYS_STALE);
  const puzzle = puzzleQuery.data;

  return (
    <Screen title={t('puzzle.dailyTitle')}>
      {puzzle?.round ? (
        <DailyRound round={puzzle.round} endsAt={puzzle.endsAt} />
      ) : (
        <QueryScrollView query={puzzleQuery} skeleton={<PageSkeleton imageSize={240} />}>
          {() => (
            <EmptyState
              icon="extension-puzzle-outline"
              title={t('puzzle.empty.title')}
              message={t('puzzle.empty.message')}
            />
          )}
        </QueryScrollView>
      )}
    </Screen>
  );
}
