/** Choose a style, preview it, render it and share it. */
import { formatScore } from '@runback/core/score';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';
import { isVideoScene } from '../../services/share/scene';
import type { SceneAssets } from '../../services/share/sceneAssets';
import { createLiveAverageScene } from '../../services/share/scenes/liveAverage';
import { createRankRevealScene } from '../../services/share/scenes/rankReveal';
import { createStoryImageScene } from '../../services/share/scenes/storyImage';
import { rankTracks, type SharedRating } from '../../services/share/sharedRating';
import { FRAME_RATE } from '../../services/share/timeline';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button, Column, Notice, Row, Text } from '../ui';
import { RenderProgress } from './RenderProgress';
import { ReorderButton } from './ReorderButton';
import { ScenePreview } from './ScenePreview';
import { ShareImageButton } from './ShareImageButton';
import { type ShareStyle, StylePicker } from './StylePicker';
import { useVideoRender } from './useVideoRender';
import { VideoResult } from './VideoResult';

export function ShareComposer({ rating, assets }: { rating: SharedRating; assets: SceneAssets }): ReactNode {
  const { t } = useTranslation();
  const { videoEncoder } = useServices();
  const { state, startRender, resetRender } = useVideoRender(assets);
  const [selectedStyle, setSelectedStyle] = useState<ShareStyle>('liveAverage');
  const [orderedTrackIds, setOrderedTrackIds] = useState<string[]>([]);

  const ranking = useMemo(() => rankTracks(rating.tracks, orderedTrackIds), [rating, orderedTrackIds]);
  const scenes = useMemo(
    () => ({
      liveAverage: createLiveAverageScene(rating),
      rankReveal: createRankRevealScene(rating, ranking),
      storyImage: createStoryImageScene(rating),
    }),
    [rating, ranking],
  );
  const scene = scenes[state.status === 'failed' ? 'storyImage' : selectedStyle];
  const previewLabel = t('share.previewLabel', {
    title: rating.album.title,
    score: formatScore(rating.score),
  });

  if (state.status === 'finished') return <VideoResult file={state.file} onEdit={resetRender} />;
  return (
    <>
      <videoEncoder.Host />
      <ScenePreview
        scene={scene}
        assets={assets}
        label={previewLabel}
        isPaused={state.status === 'rendering'}
      />
      {state.status === 'rendering' && <RenderProgress percent={state.percent} onCancel={resetRender} />}
      {state.status === 'failed' && (
        <>
          <Column role="alert">
            <Notice
              icon="alert-circle"
              iconColor={colors.danger}
              message={t(`share.failure.${state.reason}`)}
            />
          </Column>
          <Button variant="secondary" label={t('share.startOver')} onPress={resetRender} />
          <ShareImageButton scene={scene} assets={assets} label={t('share.shareImageInstead')} />
        </>
      )}
      {state.status === 'idle' && (
        <>
          <Row gap="lg" justify="center" style={styles.details}>
            <Text variant="caption">
              {scene.animation
                ? t('share.videoDetails', {
                    seconds: Math.round(scene.animation.timeline.frameCount / FRAME_RATE),
                  })
                : t('share.imageDetails')}
            </Text>
            {selectedStyle === 'rankReveal' && ranking.length > 1 && (
              <ReorderButton ranking={ranking} onReorder={setOrderedTrackIds} />
            )}
          </Row>
          <StylePicker
            coverPath={rating.album.coverUrl}
            selectedStyle={selectedStyle}
            onSelect={setSelectedStyle}
          />
          {isVideoScene(scene) ? (
            <Button
              size="large"
              icon="videocam"
              label={t('share.makeVideo')}
              onPress={() => startRender(scene)}
            />
          ) : (
            <ShareImageButton scene={scene} assets={assets} label={t('share.shareImage')} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall without the reorder button as with it, so that the preview keeps its size between styles.
  details: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -spacing.md },
});
