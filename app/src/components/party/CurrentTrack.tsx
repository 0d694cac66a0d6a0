/** The Rate screen's row for the track that is playing. It is read-only while offline. */
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { EditorRow } from '../../hooks/useRatingEditor';
import { stopPreview } from '../../services/previewPlayback';
import { colors, getScoreColor, spacing } from '../../theme';
import { formatTrackValue } from '../../utils/formatNumbers';
import { TrackRow, type TrackRowHandlers } from '../rate/TrackRow';
import { Column, ListRow, Notice, Text } from '../ui';

interface CurrentTrackProps extends TrackRowHandlers {
  /** `undefined` if the cached album does not have the track. */
  row: EditorRow | undefined;
}

/** Give it the track's ID as its key, so that a track change resets the slider and stops the preview. */
export function CurrentTrack({ row, ...handlers }: CurrentTrackProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAlbumStale = !row;

  useEffect(() => stopPreview, []);
  useEffect(() => {
    if (isAlbumStale) void queryClient.invalidateQueries();
  }, [isAlbumStale, queryClient]);

  if (!row) return <Notice icon="swap-horizontal" message={t('party.room.trackMissing')} />;
  if (isOnline) {
    return (
      <View style={styles.band}>
        <TrackRow {...row} {...handlers} />
      </View>
    );
  }
  return (
    <Column style={[styles.band, styles.readOnly]}>
      <ListRow
        title={row.track.title}
        trailing={
          <Text variant="title" color={getScoreColor(row.value)} isFigure>
            {formatTrackValue(row.value)}
          </Text>
        }
      />
      <Text variant="caption">{t('party.room.offline')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { marginHorizontal: -spacing.gutter, paddingVertical: spacing.sm, backgroundColor: colors.card },
  readOnly: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.card },
});
