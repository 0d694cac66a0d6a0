import { StackActions, useNavigation } from '@react-navigation/native';
import { getUnlimitedPuzzle, type UnlimitedPuzzle } from '@runback/core/api/puzzle';
import { XP } from '@runback/core/xp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundView } from '../../components/puzzle/RoundView';
import { StartRoundButton } from '../../components/puzzle/StartRoundButton';
import { Button, EmptyState, PageSkeleton, QueryScrollView, Screen } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';

function NextRoundButton({ puzzle: { canStartRound, round } }: { puzzle: UnlimitedPuzzle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (canStartRound)
    return <StartRoundButton label={round ? t('puzzle.nextCover') : t('puzzle.startRound')} />;
  return (
    <Button
      size="large"
      label={t('puzzle.playDaily')}
      onPress={() => navigation.dispatch(StackActions.popTo('DailyPuzzle'))}
    />
  );
}

export function UnlimitedPuzzleScreen(): ReactNode {
  const { t } = useTranslation();
  const puzzleQuery = useApiQuery(getUnlimitedPuzzle, {}, ALWAYS_STALE);
  const puzzle = puzzleQuery.data;
  const nextRoundButton = puzzle && <NextRoundButton puzzle={puzzle} />;

  if (puzzle?.round) {
    return (
      <Screen title={t('puzzle.unlimitedTitle')}>
        <RoundView key={puzzle.round.id} round={puzzle.round} resultFooter={nextRoundButton} />
      </Screen>
    );
  }
  return (
    <Screen title={t('puzzle.unlimitedTitle')} footer={nextRoundButton}>
      <QueryScrollView query={puzzleQuery} skeleton={<PageSkeleton imageSize={240} />}>
        {({ canStartRound }) =>
          canStartRound ? (
            <EmptyState
              icon="infinite"
              title={t('puzzle.unlocked.title')}
              message={t('puzzle.unlocked.message', { xp: XP.unlimitedPuzzle })}
            />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title={t('puzzle.locked.title')}
              message={t('puzzle.locked.message')}
            />
          )
        }
      </QueryScrollView>
    </Screen>
  );
}
