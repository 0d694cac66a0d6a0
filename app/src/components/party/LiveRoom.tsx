import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useSharedScores } from '../../hooks/party/useSharedScores';
import { useRatingEditor } from '../../hooks/useRatingEditor';
import { MiniPlayer } from '../rate/MiniPlayer';
import { useSliderGroup } from '../rate/sliderGroup';
import { TrackSheets, useTrackSheets } from '../rate/TrackSheets';
import { ScrollBody } from '../ui';
import { CurrentTrack } from './CurrentTrack';
import { HostControls } from './HostControls';
import { LiveScores } from './LiveScores';
import { PartyFrame } from './PartyFrame';
import type { PartyViewProps } from './partyViewProps';
import { RoomHeader } from './RoomHeader';
import { TrackResults } from './TrackResults';

export function LiveRoom({ party, album, room, channel }: PartyViewProps): ReactNode {
  const { t } = useTranslation();
  const isHost = useAccount().userId === room.hostId;
  const editorState = useRatingEditor(album);
  const sliderGroup = useSliderGroup();
  const trackSheets = useTrackSheets();

  const { rows, editor } = editorState;
  const currentIndex = rows.findIndex(({ trackId }) => trackId === room.currentTrackId);
  const startedRows = rows.slice(0, currentIndex + 1);
  const nextRow = rows[currentIndex + 1];
  useSharedScores(channel, startedRows);

  const advance = nextRow && { label: t('party.room.next'), trackId: nextRow.trackId };
  return (
    <PartyFrame
      party={party}
      isHost={isHost}
      hostControls={
        <HostControls channel={channel} advance={advance} previousTrackId={rows[currentIndex - 1]?.trackId} />
      }
    >
      <ScrollBody scrollEventThrottle={100} onScroll={() => sliderGroup.lastScrollTime.set(Date.now())}>
        <RoomHeader
          album={album}
          room={room}
          trackNumber={startedRows.length}
          isConnected={channel !== null}
        />
        <CurrentTrack
          key={room.currentTrackId}
          row={rows[currentIndex]}
          editor={editor}
          sliderGroup={sliderGroup}
          onOpenSheet={trackSheets.openSheet}
        />
        <LiveScores room={room} />
        <TrackResults
          title={t('party.room.played')}
          rows={startedRows.slice(0, -1)}
          results={room.results}
          onOpenSheet={trackSheets.openSheet}
        />
      </ScrollBody>
      <MiniPlayer coverPath={album.coverUrl} />
      <TrackSheets album={album} editorState={editorState} controller={trackSheets} />
    </PartyFrame>
  );
}
