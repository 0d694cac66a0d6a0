import type { PartyRoom } from '@runback/core/api/parties';
import { isLargeRoom } from '@runback/core/party';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getScoreColor } from '../../theme';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { Card, EmptyState, Row, Stat } from '../ui';
import { ParticipantList } from './ParticipantList';

/** The room's scores for the current track. */
export function LiveScores({ room }: { room: PartyRoom }): ReactNode {
  const { t } = useTranslation();
  const { results } = room;
  if (!results)
    return (
      <EmptyState icon="lock-closed-outline" title={t('common.sealed')} message={t('common.sealedMessage')} />
    );

  const trackMean = results.trackMeans.find(({ trackId }) => trackId === room.currentTrackId);
  return (
    <>
      <Card>
        <Row align="flex-start">
          <Stat
            variant="display"
            label={t('party.room.trackMean')}
            value={formatOptionalScore(trackMean?.mean)}
            color={getScoreColor(trackMean?.mean)}
            detail={t('party.room.scoreCount', { count: trackMean?.count ?? 0 })}
          />
          <Stat
            variant="display"
            label={t('party.room.albumMean')}
            value={formatOptionalScore(results.albumMean)}
          />
        </Row>
      </Card>
      {!isLargeRoom(room.participantCount) && (
        <ParticipantList
          title={t('party.room.scores')}
          room={room}
          getValue={(id) => results.scores.find(({ userId }) => userId === id)?.value}
        />
      )}
    </>
  );
}
