import { useNavigation } from '@react-navigation/native';
import type { Taste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Cover } from '../album/Cover';
import { ListRow, Section } from '../ui';
import { ScoreText } from './ScoreText';

export function TopArtists({ artists }: { artists: Taste['topArtists'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (artists.length === 0) return null;
  return (
    <Section title={t('taste.topArtists')}>
      {artists.map(({ artist, ratingCount, averageScore }) => (
        <ListRow
          key={artist.id}
          title={artist.name}
          subtitle={t('taste.albumCount', { count: ratingCount })}
          leading={<Cover path={artist.coverUrl} size={48} isRound />}
          trailing={<ScoreText score={averageScore} />}
          onPress={() => navigation.navigate('Artist', { id: artist.id })}
        />
      ))}
    </Section>
  );
}
