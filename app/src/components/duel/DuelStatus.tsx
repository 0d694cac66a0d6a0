/** A duel without a visible result: who has locked in, what happens next and by when. */
import type { Duel } from '@runback/core/api/duels';
import { DUEL_REMINDER_MS } from '@runback/core/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeadline } from '../../hooks/useDeadline';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { getDuelPhase } from '../../utils/duelText';
import { formatTimeSpan, formatWeekdayTime } from '../../utils/formatTime';
import { PushHint } from '../activity/PushHint';
import { PlayerScore } from '../ratings/PlayerScore';
import { Card, Intro, Notice, Pill, Row } from '../ui';
import { DuelAlbum } from './DuelAlbum';
import { RivalryCard } from './RivalryCard';

function LockStatus({ isLockedIn }: { isLockedIn: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ marginTop: spacing.sm }}>
      {isLockedIn ? (
        <Pill icon="lock-closed" label={t('duels.lockedIn')} color={colors.text} />
      ) : (
        <Pill label={t('duels.noEntry')} />
      )}
    </View>
  );
}

function Deadline({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = useDeadline(expiresAt);
  const message = t('duels.deadline', {
    span: formatTimeSpan(remainingMs),
    time: formatWeekdayTime(expiresAt),
  });
  return (
    <Notice
      icon="time-outline"
      iconColor={remainingMs <= DUEL_REMINDER_MS ? colors.warning : undefined}
      message={message}
    />
  );
}

export function DuelStatus({ duel }: { duel: Duel }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const phase = getDuelPhase(duel);
  const name = getDisplayName(duel.rival);

  return (
    <>
      <DuelAlbum album={duel.album} />
      <Intro
        align="center"
        title={t(`duels.phase.${phase}.title`, { name })}
        message={t(`duels.phase.${phase}.message`, { name })}
      />
      <Card>
        <Row gap="md" align="stretch">
          <PlayerScore
            person={user}
            score={duel.myScore}
            color={colors.accent}
            placeholder={<LockStatus isLockedIn={false} />}
          />
          <PlayerScore
            person={duel.rival}
            score={null}
            color={colors.opponent}
            placeholder={<LockStatus isLockedIn={duel.rivalLockedIn} />}
          />
        </Row>
      </Card>
      {!duel.ending && <Deadline expiresAt={duel.expiresAt} />}
      {duel.state === 'pending' && (
        <Notice
          icon={duel.mode === 'blind' ? 'eye-off-outline' : 'book-outline'}
          message={t(`duels.mode.${duel.mode}.warning`)}
        />
      )}
      {(phase === 'sent' || phase === 'lockedIn') && <PushHint />}
      {phase !== 'settled' && <RivalryCard rivalry={duel.rivalry} />}
    </>
  );
}
