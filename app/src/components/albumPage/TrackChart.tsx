/** My track scores as bars, with the community's track averages as markers. */
import type { Album } from '@runback/core/api/catalogue';
import { MAX_SCORE } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { getRatedTracks } from '../../utils/albumTracks';
import { type Bar, BarChart, Row, Section, Text } from '../ui';

export function TrackChart({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const isRated = album.myRating !== null;
  const hasAverages = album.tracks.some(({ average }) => average !== null);
  if (!isRated && !hasAverages) return null;

  const bars = getRatedTracks(album).map(({ myValue, average }, index): Bar => ({
    label: String(index + 1),
    value: isRated ? (myValue ?? null) : average,
    color: isRated ? colors.accentMuted : colors.control,
    markerValue: average,
    annotation: myValue === null ? t('common.notApplicable') : undefined,
  }));
  const legend = (
    <Row gap="xs">
      {isRated && <View style={styles.barSwatch} />}
      {isRated && <Text variant="caption">{t('common.you')}</Text>}
      {hasAverages && <View style={styles.markerSwatch} />}
      {hasAverages && <Text variant="caption">{t('common.community')}</Text>}
    </Row>
  );
  return (
    <Section title={t('album.trackByTrack')} accessory={legend}>
      <BarChart bars={bars} maxValue={MAX_SCORE} accessibilityLabel={t('album.trackChartLabel')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  barSwatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.accentMuted },
  markerSwatch: {
    width: 10,
    height: 3,
    borderRadius: 2,
    marginLeft: spacing.xs,
    backgroundColor: colors.text,
  },
});
