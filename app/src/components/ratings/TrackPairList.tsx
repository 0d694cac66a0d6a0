import type { Person, TrackPair } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { formatTrackValue } from '../../utils/formatNumbers';
import { Row, Text } from '../ui';

/** Each track with my value on the left and `otherPerson`'s on the right. */
export function TrackPairList({
  tracks,
  otherPerson,
}: {
  tracks: TrackPair[];
  otherPerson: Person | null;
}): ReactNode {
  const { t } = useTranslation();
  const name = getDisplayName(otherPerson);
  return tracks.map((track) => {
    const mine = formatTrackValue(track.mine);
    const theirs = formatTrackValue(track.theirs);
    return (
      <Row
        key={track.trackId}
        accessible
        role="group"
        aria-label={t('ratings.trackPairLabel', { title: track.title, mine, name, theirs })}
        style={styles.row}
      >
        <Text variant="bodyStrong" color={colors.accent} isFigure style={styles.value}>
          {mine}
        </Text>
        <Text align="center" numberOfLines={2} style={styles.title}>
          {track.title}
        </Text>
        <Text variant="bodyStrong" color={colors.opponent} align="right" isFigure style={styles.value}>
          {theirs}
        </Text>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.control,
  },
  value: { width: 48 },
  title: { flex: 1 },
});
