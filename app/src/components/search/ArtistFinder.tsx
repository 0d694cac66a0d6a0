/** Artists to follow: the most rated ones, or search results. */
import { listPopularArtists } from '@runback/core/api/catalogue';
import type { ArtistCard } from '@runback/core/api/shapes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSearch } from '../../hooks/useSearch';
import { ArtistRow } from '../album/ArtistRow';
import { EmptyState, QueryView, SearchField } from '../ui';
import { NoSearchResults } from './NoSearchResults';

function renderArtists(artists: ArtistCard[], empty: ReactNode): ReactNode {
  return artists.length === 0
    ? empty
    : artists.map((artist) => <ArtistRow key={artist.id} artist={artist} />);
}

export function ArtistFinder(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useSearch(searchText);
  const popularQuery = useApiQuery(listPopularArtists, {});
  const noArtists = (
    <EmptyState
      icon="mic-outline"
      title={t('search.noArtistsTitle')}
      message={t('search.noArtistsMessage')}
    />
  );

  return (
    <>
      <SearchField label={t('search.artistsLabel')} value={searchText} onChangeText={setSearchText} />
      <View>
        {searchText.trim() ? (
          <QueryView query={searchQuery}>
            {({ artists }) => renderArtists(artists, <NoSearchResults />)}
          </QueryView>
        ) : (
          <QueryView query={popularQuery}>{(artists) => renderArtists(artists, noArtists)}</QueryView>
        )}
      </View>
    </>
  );
}
