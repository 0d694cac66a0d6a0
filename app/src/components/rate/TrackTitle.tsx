/** A track's number, title, details and note. Pressing it edits the note. */
import type { Track } from '@runback/core/api/catalogue';
import type { TrackValue } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { formatTrackValue } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import { Column, Icon, Row, Text, Touchable } from '../ui';

interface TrackTitleProps {
  track: Track;
  value: TrackValue;
  savedValue: TrackValue;
  note: string;
  onPress: () => void;
}

export function TrackTitle({ track, value, savedValue, note, onPress }: TrackTitleProps): ReactNode {
  const { t } = useTranslation();
  const details = joinDetails(
    track.durationMs !== null && formatDuration(track.durationMs),
    track.featuring && t('rate.featuring', { names: track.featuring }),
  );

  return (
    <Touchable
      aria-label={t('rate.noteFor', { title: track.title })}
      accessibilityHint={note}
      onPress={onPress}
      style={styles.container}
    >
      <Row align="flex-start">
        <Text variant="caption" color={colors.textMuted} isFigure style={styles.position}>
          {track.position}
        </Text>
        <Column fill>
          <Text
            variant="bodyStrong"
            color={value === null ? colors.textMuted : colors.text}
            numberOfLines={2}
          >
            {track.title}
          </Text>
          <Row gap="xs">
            {details !== '' && (
              <Text variant="caption" color={colors.textMuted} numberOfLines={1}>
                {details}
              </Text>
            )}
            <Icon name="pencil" size={12} color={note ? colors.accent : colors.textMuted} />
          </Row>
          {savedValue !== undefined && savedValue !== value && (
            <Text variant="captionStrong" color={colors.opponent}>
              {t('rate.change', { from: formatTrackValue(savedValue), to: formatTrackValue(value) })}
            </Text>
          )}
          {note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  position: { minWidth: 24, paddingTop: 1 },
});
