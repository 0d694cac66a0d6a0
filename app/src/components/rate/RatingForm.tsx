/** The Rate screen while the rating is being edited. */
import type { Album } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingEditor } from '../../hooks/useRatingEditor';
import { colors } from '../../theme';
import { IconButton, Screen, ScreenFooter } from '../ui';
import { MiniPlayer } from './MiniPlayer';
import { RatingHeader } from './RatingHeader';
import { RatingNotices } from './RatingNotices';
import { SaveButton } from './SaveButton';
import { useSliderGroup } from './sliderGroup';
import { TrackList, type TrackListHandle } from './TrackList';
import { TrackSheets, useTrackSheets } from './TrackSheets';

export function RatingForm({
  album,
  onSaved,
}: {
  album: Album;
  onSaved: (result: SaveResult) => void;
}): ReactNode {
  const { t } = useTranslation();
  const editorState = useRatingEditor(album);
  const { editor, rows, canUndo } = editorState;
  const sliderGroup = useSliderGroup();
  const trackSheets = useTrackSheets();
  const listRef = useRef<TrackListHandle>(null);

  return (
    <Screen
      title={t(album.myRating ? 'album.editRating' : 'rate.title')}
      backgroundColor={colors.card}
      actions={
        <IconButton
          icon="arrow-undo-outline"
          label={t('rate.undo')}
          isDisabled={!canUndo}
          onPress={editor.undoLastEdit}
        />
      }
    >
      <RatingHeader album={album} editorState={editorState} sliderGroup={sliderGroup} />
      <TrackList
        ref={listRef}
        rows={rows}
        editor={editor}
        sliderGroup={sliderGroup}
        onOpenSheet={trackSheets.openSheet}
        header={<RatingNotices album={album} editorState={editorState} />}
      />
      <MiniPlayer coverPath={album.coverUrl} />
      <ScreenFooter>
        <SaveButton
          album={album}
          editorState={editorState}
          onSaved={onSaved}
          onShowTrack={(index) => listRef.current?.scrollToTrack(index)}
        />
      </ScreenFooter>
      <TrackSheets album={album} editorState={editorState} controller={trackSheets} />
    </Screen>
  );
}
