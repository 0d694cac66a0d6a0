import { useMutation } from '@tanstack/react-query';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../contexts/RuntimeContext';
import type { LocalFile } from '../../services/interfaces/sharing';
import { showErrorToast } from '../../services/toasts';
import { Button, Row } from '../ui';
import { PreviewFrame } from './PreviewFrame';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // The video is silent, so it must not pause the music that the user is listening to.
  player.audioMixingMode = 'mixWithOthers';
}

function LoopingVideo({ uri, style }: { uri: string; style: ViewStyle }): ReactNode {
  const player = useVideoPlayer(uri, configurePlayer);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isMotionReduced) player.play();
  }, [player, isMotionReduced]);

  // Android cannot clip the default SurfaceView to the frame's rounded corners.
  return (
    <VideoView player={player} surfaceType="textureView" allowsVideoFrameAnalysis={false} style={style} />
  );
}

export function VideoResult({ file, onEdit }: { file: LocalFile; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const shareMutation = useMutation({ mutationFn: () => sharing.shareFile(file), onError: showErrorToast });
  return (
    <>
      <PreviewFrame>{(size) => <LoopingVideo uri={file.uri} style={size} />}</PreviewFrame>
      <Row gap="sm">
        <Button fill size="large" variant="secondary" label={t('share.edit')} onPress={onEdit} />
        <Button
          fill
          size="large"
          icon="share-outline"
          label={t('share.shareVideo')}
          isLoading={shareMutation.isPending}
          onPress={shareMutation.mutate}
        />
      </Row>
    </>
  );
}
