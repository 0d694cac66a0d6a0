import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import { MINUTE_MS } from '@runback/core/calendar';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { formatReleaseDate } from '../../utils/formatTime';
import { Cover } from '../album/Cover';
import { Row, Text, Touchable } from '../ui';

export const HERO_COVER_SIZE = 188;

export function AlbumHero({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tracks } = album;
  const hasTotalDuration = tracks.length > 0 && tracks.every(({ durationMs }) => durationMs !== null);

  return (
    <View>
      <Row justify="center" style={styles.cover}>
        <Cover path={album.coverUrl} size={HERO_COVER_SIZE} />
      </Row>
      <Text variant="headline" role="heading" align="center">
        {album.title}
      </Text>
      <Row justify="center" style={styles.artists}>
        {album.artists.map(({ id, name }) => (
          <Touchable
            key={id}
            role="link"
            onPress={() => navigation.navigate('Artist', { id })}
            style={styles.artist}
          >
            <Text variant="bodyStrong" color={colors.accent} align="center">
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Text variant="caption" align="center">
        {joinDetails(
          album.status === 'released' ? t(`album.type.${album.type}`) : t(`album.status.${album.status}`),
          album.releaseDate && formatReleaseDate(album.releaseDate),
          tracks.length > 0 && t('album.trackCount', { count: tracks.length }),
          hasTotalDuration &&
            t('album.minutes', { count: Math.round(sumBy(tracks, 'durationMs') / MINUTE_MS) }),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.md },
  // The negative margin keeps the 44-point touch targets from spreading the three lines apart.
  artists: { flexWrap: 'wrap', columnGap: spacing.lg, marginVertical: -spacing.sm, zIndex: 1 },
  artist: { flexShrink: 1 },
});
