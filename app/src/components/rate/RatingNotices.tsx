/** Notices above the track list: the duels that Save will lock, and the suggested skits. */
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { useRemainingTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { formatTimeSpan } from '../../utils/formatTime';
import { Column, Notice } from '../ui';

function DuelNotice({ duel }: { duel: Album['duels'][number] }): ReactNode {
  const { t } = useTranslation();
  const span = formatTimeSpan(useRemainingTime(duel.expiresAt));
  return (
    <Notice
      icon="flash"
      iconColor={colors.opponent}
      message={t('rate.duelNotice', { name: getDisplayName(duel.rival), span })}
    />
  );
}

export function RatingNotices({
  album,
  editorState: { rows, editor },
}: {
  album: Album;
  editorState: RatingEditorState;
}): ReactNode {
  const { t } = useTranslation();
  const skitIds = rows
    .filter(({ track, value }) => track.isInterludeHint && value === undefined)
    .map(({ trackId }) => trackId);
  return (
    <Column gap="sm" style={styles.container}>
      {album.duels.map((duel) => (
        <DuelNotice key={duel.id} duel={duel} />
      ))}
      {skitIds.length > 0 && (
        <Notice
          icon="chatbubble-ellipses-outline"
          message={t('rate.skitNotice', { count: skitIds.length })}
          action={{ label: t('rate.markSkits'), onPress: () => editor.markNotApplicable(skitIds) }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: 2 },
});
