/** A settled duel: both scores, the community's on a number line, the winner, and the tracks that split them. */
import { duelFigures } from '@runback/core/duel';
import { XP } from '@runback/core/xp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateDuel } from '../../hooks/useCreateDuel';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { type SettledDuel, sortBySplit } from '../../utils/settledDuel';
import { TrackPairList } from '../ratings/TrackPairList';
import { ShareDuelButton } from '../share/ShareDuelButton';
import { Button, FadeIn, Screen, ScrollBody, Section, Text, TextButton } from '../ui';
import { DuelAlbum } from './DuelAlbum';
import { RevealCard } from './RevealCard';
import { REVEAL_STAGES, useRevealStage } from './useRevealStage';

const COLLAPSED_TRACK_COUNT = 3;

function Verdict({ duel: { outcome, myScore, rival, result } }: { duel: SettledDuel }): ReactNode {
  const { t } = useTranslation();

  function describeMargin(): string {
    if (result.target.count === 0) return t('duels.reveal.noTarget');
    if (outcome === 'drawn') return t('duels.reveal.equallyClose');
    const { margin } = duelFigures(myScore, result.rivalScore, result.target);
    return margin === null ? t('duels.reveal.tinyMargin') : t('duels.reveal.margin', { margin });
  }

  return (
    <>
      <Text variant="display" role="heading" align="center" aria-live="polite">
        {t(`duels.reveal.${outcome}`, { name: getDisplayName(rival) })}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {describeMargin()}
        {outcome === 'won' && ' · '}
        {outcome === 'won' && (
          <Text variant="bodyStrong" color={colors.accent}>
            {t('common.xpGain', { xp: XP.duelWin })}
          </Text>
        )}
      </Text>
    </>
  );
}

function Splits({ duel: { tracks, rival } }: { duel: SettledDuel }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = tracks.length > COLLAPSED_TRACK_COUNT && (
    <TextButton
      label={t(isExpanded ? 'duels.reveal.fewerTracks' : 'duels.reveal.allTracks')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section title={t('duels.reveal.splits')} accessory={toggle}>
      <TrackPairList
        tracks={sortBySplit(tracks).slice(0, isExpanded ? undefined : COLLAPSED_TRACK_COUNT)}
        otherPerson={rival}
      />
    </Section>
  );
}

export function DuelReveal({ duel }: { duel: SettledDuel }): ReactNode {
  const { t } = useTranslation();
  const { stage, skipReveal } = useRevealStage(duel);
  const createMutation = useCreateDuel();
  const { rival } = duel;
  const isComplete = stage === REVEAL_STAGES.winner;

  const rematchButton = rival && (
    <Button
      size="large"
      icon="repeat"
      label={t('duels.rematch')}
      requiresNetwork
      isLoading={createMutation.isPending}
      onPress={() => createMutation.mutate({ body: { opponentId: rival.id } })}
    />
  );
  return (
    <Screen
      title={t('duels.title')}
      actions={
        isComplete ? (
          <ShareDuelButton duelId={duel.id} />
        ) : (
          <TextButton label={t('duels.reveal.skip')} onPress={skipReveal} />
        )
      }
      footer={<FadeIn isVisible={isComplete}>{rematchButton}</FadeIn>}
    >
      <ScrollBody>
        <DuelAlbum album={duel.album} />
        <FadeIn isVisible={isComplete}>
          <Verdict duel={duel} />
        </FadeIn>
        <RevealCard duel={duel} stage={stage} />
        <FadeIn isVisible={isComplete}>{rival && <Splits duel={duel} />}</FadeIn>
      </ScrollBody>
    </Screen>
  );
}
