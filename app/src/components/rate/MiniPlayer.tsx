/** Plays the selected preview. Playback stops when the screen loses focus. */
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { Track } from '@runback/core/api/catalogue';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { previewStore, stopPreview, togglePreview } from '../../services/previewPlayback';
import { showErrorMessage } from '../../services/toasts';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/formatTime';
import { Cover } from '../album/Cover';
import { IconButton, ListRow, ProgressBar } from '../ui';

const PROGRESS_INTERVAL_SECONDS = 0.25;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
}

function PreviewPlayer({ track, coverPath }: { track: Track; coverPath: string | null }): ReactNode {
  const { t } = useTranslation();
  const isPlaying = useStore(previewStore, (state) => state.isPlaying);
  const player = useVideoPlayer(useMediaUrl(track.previewUrl), configurePlayer);
  const [progress, setProgress] = useState({ seconds: 0, fraction: 0 });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [isPlaying, player]);

  useEventListener(player, 'playToEnd', stopPreview);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    setProgress({ seconds: currentTime, fraction: player.duration > 0 ? currentTime / player.duration : 0 });
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showErrorMessage(t('rate.previewFailed'));
    stopPreview();
  });

  return (
    <View>
      <ProgressBar fraction={progress.fraction} height={2} />
      <ListRow
        title={track.title}
        subtitle={t('rate.previewTime', { time: formatDuration(progress.seconds * 1000) })}
        leading={<Cover path={coverPath} size={36} />}
        action={
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'rate.pause' : 'rate.play')}
            onPress={() => togglePreview(track)}
          />
        }
        style={styles.row}
      />
      <VideoView player={player} nativeControls={false} style={styles.hiddenVideo} />
    </View>
  );
}

export function MiniPlayer({ coverPath }: { coverPath: string | null }): ReactNode {
  const track = useStore(previewStore, (state) => state.track);
  const isFocused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      // The system pauses the player in the background, which would leave the store reporting playback.
      const subscription = AppState.addEventListener('change', stopPreview);
      return () => {
        subscription.remove();
        stopPreview();
      };
    }, []),
  );
  return isFocused && track && <PreviewPlayer key={track.id} track={track} coverPath={coverPath} />;
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.md, marginBottom: -spacing.sm },
  hiddenVideo: { position: 'absolute', width: 0, height: 0 },
});
