/** The pinned summary above the tracks. Its mean follows a drag on the UI thread. */
import type { Album } from '@runback/core/api/catalogue';
import { albumScore, tally, type TrackValue } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { colors, getScoreColor, radii, spacing } from '../../theme';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { formatTally } from '../../utils/formatTally';
import { Cover } from '../album/Cover';
import { Column, Row, Text } from '../ui';
import { DraftStatus } from './DraftStatus';
import { LiveScore } from './LiveScore';
import type { SliderGroup } from './sliderGroup';

/** Above this track count the gaps would be wider than the segments. */
const MAX_SPACED_SEGMENTS = 40;

function getSegmentColor(value: TrackValue): string {
  if (value === undefined) return colors.control;
  return value === null ? colors.inactive : getScoreColor(value);
}

interface RatingHeaderProps {
  album: Album;
  editorState: RatingEditorState;
  sliderGroup: SliderGroup;
}

export function RatingHeader({
  album,
  editorState,
  sliderGroup: { activeDrag },
}: RatingHeaderProps): ReactNode {
  const { t } = useTranslation();
  const trackIds = editorState.rows.map(({ trackId }) => trackId);
  const values = editorState.rows.map(({ value }) => value);
  const score = albumScore(values);

  const liveScore = useDerivedValue<TrackValue>(() => {
    const drag = activeDrag.get();
    const liveValues = [...values];
    if (drag) liveValues[trackIds.indexOf(drag.trackId)] = drag.score;
    return albumScore(liveValues) ?? undefined;
  });

  return (
    <View style={styles.header}>
      <Row gap="md">
        <Cover path={album.coverUrl} size={56} />
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {album.title}
          </Text>
          <Text variant="caption">{formatTally(tally(values))}</Text>
        </Column>
        <View
          accessible
          role="group"
          aria-label={t('rate.albumScore', { score: formatOptionalScore(score) })}
          style={styles.score}
        >
          <LiveScore
            liveValue={liveScore}
            initialValue={score ?? undefined}
            variant="hero"
            testID="live-mean"
          />
        </View>
      </Row>
      <Row style={[styles.segments, values.length <= MAX_SPACED_SEGMENTS && styles.spacedSegments]}>
        {values.map((value, index) => (
          <View key={trackIds[index]} style={[styles.segment, { backgroundColor: getSegmentColor(value) }]} />
        ))}
      </Row>
      <DraftStatus editorState={editorState} score={score} savedScore={album.myRating?.score} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter },
  // The slot fits "10.0". Shorter scores leave its leading edge empty, so the title may use the gap.
  score: { marginLeft: -spacing.md },
  segments: { marginTop: spacing.md },
  spacedSegments: { gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: radii.full },
});
