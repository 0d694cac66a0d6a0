/** One track's controls. Memoized, so an edit re-renders only the row that it changes. */
import type { Track } from '@runback/core/api/catalogue';
import type { TrackValue } from '@runback/core/score';
import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { RatingEditor } from '../../services/drafts/ratingEditor';
import { playTickHaptic, playToggleHaptic } from '../../services/haptics';
import { previewStore, togglePreview } from '../../services/previewPlayback';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Chip, Column, IconButton, Row, Touchable } from '../ui';
import { LiveScore } from './LiveScore';
import { ScoreSlider } from './ScoreSlider';
import type { SliderGroup } from './sliderGroup';
import type { OpenTrackSheet } from './TrackSheets';
import { TrackTitle } from './TrackTitle';

const STEPPER_DELTA = 0.1;

/** All three must keep their identity across renders. */
export interface TrackRowHandlers {
  editor: RatingEditor;
  sliderGroup: SliderGroup;
  onOpenSheet: OpenTrackSheet;
}

interface TrackRowProps extends TrackRowHandlers {
  track: Track;
  value: TrackValue;
  savedValue: TrackValue;
  /** The score from before N/A was turned on. */
  earlier: number | undefined;
  note: string;
}

export const TrackRow = memo(function TrackRow({
  track,
  value,
  savedValue,
  earlier,
  note,
  editor,
  sliderGroup,
  onOpenSheet,
}: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, title } = track;
  const isPlaying = useStore(previewStore, (state) => state.isPlaying && state.track?.id === id);
  const liveValue = useSharedValue(value);

  useEffect(() => {
    liveValue.set(value);
    sliderGroup.activeDrag.set((drag) => (drag?.trackId === id ? null : drag));
  }, [id, value, liveValue, sliderGroup]);

  function adjustScore(delta: number): void {
    playTickHaptic();
    editor.adjustScore(id, delta);
  }

  function toggleNotApplicable(): void {
    playToggleHaptic();
    if (value !== null) editor.markNotApplicable([id]);
    // A track that was saved as N/A has no value to restore, so the user is asked for one.
    else if (savedValue === null && earlier === undefined) onOpenSheet('score', id);
    else editor.clearNotApplicable(id);
  }

  return (
    <View style={[styles.row, isPlaying && styles.playing]}>
      <Row>
        <TrackTitle
          track={track}
          value={value}
          savedValue={savedValue}
          note={note}
          onPress={() => onOpenSheet('note', id)}
        />
        {track.previewUrl !== null && (
          <IconButton
            icon={isPlaying ? 'pause-circle' : 'play-circle-outline'}
            color={isPlaying ? colors.accent : colors.textSecondary}
            label={t(isPlaying ? 'rate.pausePreview' : 'rate.playPreview', { title })}
            onPress={() => togglePreview(track)}
          />
        )}
        <IconButton
          icon="open-outline"
          color={colors.textSecondary}
          label={t('rate.openSong', { title })}
          onPress={() => onOpenSheet('openIn', id)}
        />
        <Column justify="center" style={styles.score}>
          <LiveScore liveValue={liveValue} initialValue={value} variant="title" />
          <Touchable
            aria-label={t('rate.typeScore', { title })}
            onPress={() => onOpenSheet('score', id)}
            style={StyleSheet.absoluteFill}
          />
        </Column>
      </Row>
      <Row style={styles.controls}>
        <IconButton
          isFilled
          icon="remove"
          color={colors.textSecondary}
          label={t('rate.decrease', { title })}
          onPress={() => adjustScore(-STEPPER_DELTA)}
        />
        <ScoreSlider
          trackId={id}
          label={title}
          value={value}
          liveValue={liveValue}
          group={sliderGroup}
          editor={editor}
        />
        <IconButton
          isFilled
          icon="add"
          color={colors.textSecondary}
          label={t('rate.increase', { title })}
          onPress={() => adjustScore(STEPPER_DELTA)}
        />
        <Chip
          label={t('common.notApplicable')}
          aria-label={t('rate.notApplicableFor', { title })}
          isSelected={value === null}
          onPress={toggleNotApplicable}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  playing: { backgroundColor: colors.raised },
  score: { minHeight: TOUCH_TARGET_SIZE },
  // Aligns the first stepper's circle, which is narrower than its touch target, with the gutter.
  controls: { marginLeft: -6 },
});
