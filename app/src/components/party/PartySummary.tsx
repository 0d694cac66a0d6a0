import type { SaveResult } from '@runback/core/api/ratings';
import { isLargeRoom } from '@runback/core/party';
import { albumScore, tally } from '@runback/core/score';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingEditor } from '../../hooks/useRatingEditor';
import { getScoreColor } from '../../theme';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { formatTally } from '../../utils/formatTally';
import { SaveSummary } from '../rate/SaveSummary';
import { TrackSheets, useTrackSheets } from '../rate/TrackSheets';
import { Card, Row, Screen, ScrollBody, Stat } from '../ui';
import { ParticipantList } from './ParticipantList';
import { PartyHero } from './PartyHero';
import type { PartyViewProps } from './partyViewProps';
import { SaveMyRatingButton } from './SaveMyRatingButton';
import { TrackResults } from './TrackResults';

export function PartySummary({ party, album, room }: PartyViewProps): ReactNode {
  const { t } = useTranslation();
  const editorState = useRatingEditor(album);
  const trackSheets = useTrackSheets();
  const [saveResult, setSaveResult] = useState<SaveResult>();
  if (saveResult) return <SaveSummary album={album} result={saveResult} />;

  const { results, participantCount } = room;
  const myValues = editorState.rows.map(({ value }) => value);
  const myScore = albumScore(myValues);
  return (
    <Screen
      title={t(party.isRelease ? 'party.releaseTitle' : 'party.title')}
      footer={
        album.status !== 'announced' && (
          <SaveMyRatingButton album={album} editorState={editorState} onSaved={setSaveResult} />
        )
      }
    >
      <ScrollBody>
        <PartyHero album={album} title={t('party.summary.title')} />
        <Card>
          <Row align="flex-start" gap="sm">
            <Stat
              variant="display"
              label={t('party.summary.room')}
              value={formatOptionalScore(results?.albumMean)}
              detail={results ? t('party.participantCount', { count: participantCount }) : t('common.sealed')}
            />
            <Stat
              variant="display"
              label={t('common.you')}
              value={formatOptionalScore(myScore)}
              color={getScoreColor(myScore)}
              detail={formatTally(tally(myValues))}
            />
          </Row>
        </Card>
        {results && !isLargeRoom(participantCount) && (
          <ParticipantList
            title={t('party.summary.people')}
            room={room}
            getValue={(id) => results.participantMeans.find(({ userId }) => userId === id)?.mean ?? undefined}
          />
        )}
        <TrackResults
          title={t('party.summary.tracks')}
          rows={editorState.rows}
          results={results}
          onOpenSheet={trackSheets.openSheet}
        />
      </ScrollBody>
      <TrackSheets album={album} editorState={editorState} controller={trackSheets} />
    </Screen>
  );
}
