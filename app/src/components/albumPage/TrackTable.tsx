/** The track list with my scores and notes beside the community's averages. */
import type { Album } from '@runback/core/api/catalogue';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, getScoreColor, spacing } from '../../theme';
import { getRatedTracks, isFirstOfDisc, type RatedTrack } from '../../utils/albumTracks';
import { formatOptionalScore, formatTrackValue } from '../../utils/formatNumbers';
import { Column, Row, Section, Text } from '../ui';

function TrackTableRow({ track }: { track: RatedTrack }): ReactNode {
  const { t } = useTranslation();
  const mine = formatTrackValue(track.myValue);
  const average = formatOptionalScore(track.average);
  return (
    <Row
      accessible
      role="group"
      aria-label={t('album.trackRowLabel', { title: track.title, mine, average })}
      accessibilityHint={track.myNote}
      style={styles.row}
    >
      <Text variant="caption" color={colors.textMuted} isFigure style={styles.position}>
        {track.position}
      </Text>
      <Column fill>
        <Text numberOfLines={2}>{track.title}</Text>
        {track.myNote !== '' && <Text variant="caption">{track.myNote}</Text>}
      </Column>
      <Text
        variant="bodyStrong"
        color={getScoreColor(track.myValue)}
        align="right"
        isFigure
        style={styles.cell}
      >
        {mine}
      </Text>
      <Text color={colors.textSecondary} align="right" isFigure style={styles.cell}>
        {average}
      </Text>
    </Row>
  );
}

export function TrackTable({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  if (album.tracks.length === 0) return null;

  const columnHeadings = [t('common.you'), t('album.average')].map((heading) => (
    <Text key={heading} variant="label" align="right" isFigure style={styles.cell}>
      {heading}
    </Text>
  ));
  return (
    <Section title={t('album.tracks')} accessory={<Row>{columnHeadings}</Row>}>
      {getRatedTracks(album).map((track, index) => (
        <Fragment key={track.id}>
          {isFirstOfDisc(album.tracks, index) && (
            <Section title={t('album.disc', { number: track.disc })} titleColor={colors.textMuted} />
          )}
          <TrackTableRow track={track} />
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.control },
  position: { minWidth: 28 },
  cell: { width: 52 },
});
