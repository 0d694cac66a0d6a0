import { duelFigures } from '@runback/core/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors, spacing } from '../../theme';
import type { SettledDuel } from '../../utils/settledDuel';
import { PlayerScore } from '../ratings/PlayerScore';
import { Card, FadeIn, Row, Text } from '../ui';
import { NumberLine } from './NumberLine';
import { REVEAL_STAGES } from './useRevealStage';

const RIVALRY_WIDTH = 64;

function CommunityTarget({
  duel: {
    myScore,
    result: { rivalScore, target },
  },
}: {
  duel: SettledDuel;
}): ReactNode {
  const { t } = useTranslation();
  const figures = duelFigures(myScore, rivalScore, target);
  return (
    <>
      <Row style={styles.distances}>
        {[figures.myDistance, figures.theirDistance].map((distance, index) => (
          <Text key={index} variant="caption" align="center" style={styles.distance}>
            {t('duels.reveal.distance', { distance })}
          </Text>
        ))}
      </Row>
      <NumberLine myScore={myScore} rivalScore={rivalScore} targetScore={target.total / target.count} />
      <Text variant="bodyStrong" align="center">
        {t('duels.reveal.community', { score: figures.target })}
      </Text>
      <Text variant="caption" align="center">
        {t('duels.reveal.otherRatings', { count: target.count })}
      </Text>
    </>
  );
}

export function RevealCard({ duel, stage }: { duel: SettledDuel; stage: number }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isScoreVisible = stage >= REVEAL_STAGES.scores;
  return (
    <Card style={styles.card}>
      <Row align="stretch">
        <PlayerScore
          person={user}
          score={duel.myScore}
          color={colors.accent}
          isScoreVisible={isScoreVisible}
        />
        <FadeIn isVisible={stage >= REVEAL_STAGES.winner && duel.rival !== null} style={styles.rivalry}>
          <Text variant="label" isFigure>
            {t('duels.rivalry')}
          </Text>
          <Text variant="heading" isFigure>
            {t('duels.headToHead', duel.rivalry.records.all)}
          </Text>
        </FadeIn>
        <PlayerScore
          person={duel.rival}
          score={duel.result.rivalScore}
          color={colors.opponent}
          isScoreVisible={isScoreVisible}
        />
      </Row>
      {duel.result.target.count > 0 && (
        <FadeIn isVisible={stage >= REVEAL_STAGES.community}>
          <CommunityTarget duel={duel} />
        </FadeIn>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  rivalry: { minWidth: RIVALRY_WIDTH, alignItems: 'center', justifyContent: 'center' },
  distances: { gap: RIVALRY_WIDTH },
  distance: { flex: 1 },
});
