import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SearchResults } from '../../hooks/useSearch';
import { AlbumRow } from '../album/AlbumRow';
import { AlbumScore } from '../album/AlbumScore';
import { ArtistRow } from '../album/ArtistRow';
import { PersonRow } from '../person/PersonRow';
import { Section } from '../ui';
import { NoSearchResults } from './NoSearchResults';

export const SEARCH_SCOPES = ['all', 'albums', 'artists', 'people'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

/** Keeps the albums above the fold when all sections are shown. */
const MAX_ARTISTS_IN_OVERVIEW = 2;

interface SearchResultListProps {
  results: SearchResults;
  scope: SearchScope;
  onOpenResult: () => void;
}

export function SearchResultList({ results, scope, onOpenResult }: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openResult(screen: 'Album' | 'Artist' | 'Person', id: string): void {
    Keyboard.dismiss();
    onOpenResult();
    navigation.navigate(screen, { id });
  }

  const artists = scope === 'all' ? results.artists.slice(0, MAX_ARTISTS_IN_OVERVIEW) : results.artists;
  const rowsBySection = {
    artists: artists.map((artist) => (
      <ArtistRow key={artist.id} artist={artist} onPress={() => openResult('Artist', artist.id)} />
    )),
    albums: results.albums.map((album) => (
      <AlbumRow
        key={album.id}
        album={album}
        trailing={<AlbumScore score={album.myScore} />}
        onPress={() => openResult('Album', album.id)}
      />
    )),
    people: results.people.map((person) => (
      <PersonRow key={person.id} person={person} onPress={() => openResult('Person', person.id)} />
    )),
  };
  const sections = (['artists', 'albums', 'people'] as const).filter(
    (section) => (scope === 'all' || scope === section) && rowsBySection[section].length > 0,
  );

  if (sections.length === 0) return <NoSearchResults />;
  return sections.map((section) => (
    <Section key={section} title={t(`search.scope.${section}`)}>
      {rowsBySection[section]}
    </Section>
  ));
}
