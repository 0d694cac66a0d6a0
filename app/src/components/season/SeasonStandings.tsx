/** The standings of the current season or of a finished one. */
import { useNavigation } from '@react-navigation/native';
import {
  getStandings,
  type SeasonRef,
  STANDINGS_SCOPES,
  type StandingsScope,
} from '@runback/core/api/seasons';
import { countryName } from '@runback/core/countries';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatCount } from '../../utils/formatNumbers';
import { RankRow } from '../league/RankRow';
import { ChipGroup, Column, EmptyState, Notice, PagedList, Row, ScreenFooter, TextButton } from '../ui';
import { MyStandingRow } from './MyStandingRow';
import { Podium, PODIUM_SIZE } from './Podium';
import { SeasonProgress } from './SeasonProgress';

export function SeasonStandings({ season }: { season: SeasonRef }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [scope, setScope] = useState<StandingsScope>('world');
  const pages = usePagedQuery(getStandings, { params: { season }, query: { scope } }, ALWAYS_STALE);
  // The header reads the world reply, so that it stays in place while another scope loads.
  const overview = usePagedQuery(getStandings, { params: { season }, query: { scope: 'world' } }).firstPage;
  const { firstPage, items } = pages;
  const isCurrent = season === 'current';

  function getScopeLabel(value: StandingsScope): string {
    return value === 'country' && overview?.country
      ? countryName(overview.country)
      : t(`season.scope.${value}`);
  }

  const header = overview && (
    <Column gap="sm">
      <SeasonProgress season={overview.season} />
      <Row gap="sm" justify="space-between">
        <ChipGroup
          values={STANDINGS_SCOPES}
          selectedValue={scope}
          getLabel={getScopeLabel}
          onSelect={setScope}
        />
        {isCurrent && (
          <TextButton
            label={t('season.past')}
            accessibilityLabel={t('season.pastTitle')}
            onPress={() => navigation.navigate('PastSeasons')}
          />
        )}
      </Row>
      {items.length > 0 && <Podium standings={items} showsCups={scope === 'world'} />}
    </Column>
  );
  return (
    <>
      <PagedList
        pages={pages}
        items={items.slice(PODIUM_SIZE)}
        getKey={({ rank }) => String(rank)}
        header={header}
        renderItem={({ rank, person, xp }) => <RankRow rank={rank} person={person} value={formatCount(xp)} />}
        empty={
          items.length === 0 && (
            <EmptyState
              icon="podium-outline"
              title={t('season.emptyTitle')}
              message={t(isCurrent ? 'season.emptyMessage' : 'season.emptyPastMessage')}
            />
          )
        }
      />
      {firstPage?.me && <MyStandingRow standing={firstPage.me} season={firstPage.season} />}
      {isCurrent && firstPage?.me === null && (
        <ScreenFooter>
          <Notice
            icon="headset-outline"
            message={t('season.unranked')}
            action={{ label: t('common.findAlbum'), onPress: () => openTab('Search') }}
          />
        </ScreenFooter>
      )}
    </>
  );
}
