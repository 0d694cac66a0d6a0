import uniqBy from 'lodash/uniqBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecentSearches } from '../../components/search/RecentSearches';
import { SEARCH_SCOPES, SearchResultList, type SearchScope } from '../../components/search/SearchResultList';
import { ChipGroup, QueryView, Screen, ScrollBody, SearchField } from '../../components/ui';
import { usePreference } from '../../hooks/usePreference';
import { useSearch } from '../../hooks/useSearch';

const MAX_RECENT_SEARCHES = 8;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const [recentSearches, setRecentSearches] = usePreference<string[]>('recentSearches', []);
  const searchQuery = useSearch(searchText);
  const isSearching = searchText.trim() !== '';

  function recordSearch(): void {
    if (!isSearching) return;
    setRecentSearches(
      uniqBy([searchText.trim(), ...recentSearches], (text) => text.toLowerCase()).slice(
        0,
        MAX_RECENT_SEARCHES,
      ),
    );
  }

  const toolbar = (
    <>
      <SearchField
        label={t('search.label')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={recordSearch}
      />
      {isSearching && (
        <ChipGroup
          values={SEARCH_SCOPES}
          selectedValue={scope}
          getLabel={(value) => t(`search.scope.${value}`)}
          onSelect={setScope}
        />
      )}
    </>
  );
  return (
    <Screen isTab title={t('tabs.Search')} toolbar={toolbar}>
      <ScrollBody keyboardDismissMode="on-drag">
        {isSearching ? (
          <QueryView query={searchQuery}>
            {(results) => <SearchResultList results={results} scope={scope} onOpenResult={recordSearch} />}
          </QueryView>
        ) : (
          <RecentSearches
            searches={recentSearches}
            onSelect={setSearchText}
            onClear={() => setRecentSearches([])}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
