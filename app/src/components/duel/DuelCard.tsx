import { useNavigation } from '@react-navigation/native';
import type { ListedDuel } from '@runback/core/api/duels';
import { DUEL_REMINDER_MS } from '@runback/core/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeadline } from '../../hooks/useDeadline';
import { useDraft } from '../../hooks/useDrafts';
import { colors, outcomeColors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { getDuelPhase } from '../../utils/duelText';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { formatDraftProgress } from '../../utils/formatTally';
import { joinDetails } from '../../utils/formatText';
import { formatTimeSpan } from '../../utils/formatTime';
import { Card, Icon, ListRow, Pill, Text } from '../ui';
import { ChallengeResponse } from './ChallengeResponse';
import { DuelCover } from './DuelCover';

function TimeLeft({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = useDeadline(expiresAt);
  return (
    <Text variant="caption" color={remainingMs <= DUEL_REMINDER_MS ? colors.warning : undefined}>
      {t('time.left', { span: formatTimeSpan(remainingMs) })}
    </Text>
  );
}

function DuelIndicator({ duel }: { duel: ListedDuel }): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(duel.album?.id);
  const phase = getDuelPhase(duel);

  if (phase === 'myMove')
    return <Pill label={draft?.hasChanges ? formatDraftProgress(draft.counts) : t('album.rate')} />;
  if (phase === 'sent' || phase === 'lockedIn')
    return <Icon name={phase === 'sent' ? 'hourglass-outline' : 'lock-closed'} color={colors.textMuted} />;
  if (!duel.outcome) return null;
  if (!duel.isRevealed) return <Pill label={t('duels.seeResult')} color={colors.accent} />;
  return (
    <Text variant="bodyStrong" color={outcomeColors[duel.outcome]} isFigure>
      {t(`duels.outcome.${duel.outcome}`)}
    </Text>
  );
}

export function DuelCard({ duel }: { duel: ListedDuel }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = getDuelPhase(duel);
  const scores = {
    mine: formatOptionalScore(duel.myScore),
    theirs: formatOptionalScore(duel.result?.rivalScore),
  };

  function describeStatus(): string | false {
    if (phase === 'received') return false;
    if (phase === 'myMove') return duel.rivalLockedIn && t('duels.status.rivalLockedIn');
    if (phase === 'settled' && (!duel.isRevealed || !duel.result)) return t('duels.status.decided');
    return t(`duels.status.${phase}`, scores);
  }

  function openDuel(): void {
    navigation.navigate('Duel', { id: duel.id });
  }

  const summary = joinDetails(t('duels.versus', { name: getDisplayName(duel.rival) }), describeStatus());
  return (
    <Card isDense style={styles.card}>
      <ListRow
        title={duel.album?.title ?? t('duels.blindTitle')}
        subtitle={
          duel.ending ? summary : [summary, ' · ', <TimeLeft key="timeLeft" expiresAt={duel.expiresAt} />]
        }
        leading={<DuelCover album={duel.album} size={48} />}
        trailing={<DuelIndicator duel={duel} />}
        onPress={openDuel}
      />
      {phase === 'received' && (
        <View style={styles.response}>
          {duel.mode === 'open' && <Text variant="caption">{t('duels.mode.open.warning')}</Text>}
          <ChallengeResponse key={duel.id} duelId={duel.id} onAccepted={openDuel} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
  response: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
