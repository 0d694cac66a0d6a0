/** A user's ratings. The signed-in user also gets their drafts and remaining quota. */
import type { StaticScreenProps } from '@react-navigation/native';
import { RATING_SORTS, type RatingSort } from '@runback/core/api/ratings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { DraftList } from '../../components/drafts/DraftList';
import { RatingList } from '../../components/ratings/RatingList';
import { ChipGroup, MenuSheet, Row, Screen, SearchField, TextButton } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useSearch';

type RatingFilter = 'all' | 'classics' | 'drafts';

export function RatingsScreen({ route }: StaticScreenProps<{ id: string; filter?: 'drafts' }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const isCurrentUser = useAccount().userId === id;
  const filters: RatingFilter[] = isCurrentUser ? ['all', 'classics', 'drafts'] : ['all', 'classics'];
  const [filter, setFilter] = useState<RatingFilter>(route.params.filter ?? 'all');
  const [sort, setSort] = useState<RatingSort>('date');
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const sortSheet = useDisclosure();
  const sortLabel = t(`ratings.sort.${sort}`);

  const toolbar = (
    <>
      <SearchField label={t('ratings.searchLabel')} value={searchText} onChangeText={setSearchText} />
      <Row gap="sm" justify="space-between">
        <ChipGroup
          values={filters}
          selectedValue={filter}
          getLabel={(value) => t(`ratings.filter.${value}`)}
          onSelect={setFilter}
        />
        {filter !== 'drafts' && (
          <TextButton
            label={sortLabel}
            accessibilityLabel={`${t('ratings.sortBy')}: ${sortLabel}`}
            onPress={sortSheet.onOpen}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen title={t(isCurrentUser ? 'ratings.mine' : 'ratings.title')} toolbar={toolbar}>
      {filter === 'drafts' ? (
        <DraftList searchText={debouncedText} />
      ) : (
        <RatingList userId={id} sort={sort} searchText={debouncedText} onlyClassics={filter === 'classics'} />
      )}
      <MenuSheet
        {...sortSheet}
        title={t('ratings.sortBy')}
        items={RATING_SORTS.map((value) => ({
          icon: value === sort ? 'radio-button-on' : 'radio-button-off',
          label: t(`ratings.sort.${value}`),
          onSelect: () => setSort(value),
        }))}
      />
    </Screen>
  );
}
