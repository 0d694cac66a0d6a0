import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumScore } from '../album/AlbumScore';
import { PersonRow } from '../person/PersonRow';
import { Section } from '../ui';

export function FollowedScores({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (album.followed.length === 0) return null;
  return (
    <Section title={t('album.followed')}>
      {album.followed.map(({ person, score }) => (
        <PersonRow
          key={person.id}
          person={person}
          trailing={<AlbumScore score={score} />}
          onPress={() => navigation.navigate('PersonRating', { id: person.id, albumId: album.id })}
        />
      ))}
    </Section>
  );
}
