/** My scores against the community's, furthest apart first. */
import {
  type ComparedRating,
  COMPARISON_SIDES,
  type ComparisonSide,
  listComparison,
} from '@runback/core/api/ratings';
import { formatScore, scoreGap } from '@runback/core/score';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { ClassicBadge } from '../../components/album/AlbumScore';
import { ChipGroup, Column, EmptyState, PagedList, Pill, Screen, Section } from '../../components/ui';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors } from '../../theme';
import { groupByDifference } from '../../utils/comparisonGroups';
import { formatScoreGap } from '../../utils/formatNumbers';

function ComparisonRow({ rating: { album, score, communityScore } }: { rating: ComparedRating }): ReactNode {
  const { t } = useTranslation();
  const gap = scoreGap(score, communityScore);
  return (
    <AlbumRow
      album={album}
      subtitle={t('comparison.scores', { mine: formatScore(score), community: formatScore(communityScore) })}
      trailing={
        <Column gap="xs" align="flex-end">
          <Pill label={formatScoreGap(gap)} color={gap < 0 ? colors.danger : colors.accent} />
          <ClassicBadge score={score} />
        </Column>
      }
    />
  );
}

export function ComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [side, setSide] = useState<ComparisonSide>('all');
  const pages = usePagedQuery(listComparison, { query: { side } });

  return (
    <Screen
      title={t('comparison.title')}
      toolbar={
        <ChipGroup
          values={COMPARISON_SIDES}
          selectedValue={side}
          getLabel={(value) => t(`comparison.side.${value}`)}
          onSelect={setSide}
        />
      }
    >
      <PagedList
        pages={pages}
        items={groupByDifference(pages.items)}
        getKey={(item) => (typeof item === 'string' ? item : item.album.id)}
        getType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <Section title={t(`comparison.group.${item}`)} />
          ) : (
            <ComparisonRow rating={item} />
          )
        }
        empty={
          <EmptyState
            icon="git-compare-outline"
            title={t('comparison.emptyTitle')}
            message={t('comparison.emptyMessage')}
            action={{ label: t('common.findAlbum'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
