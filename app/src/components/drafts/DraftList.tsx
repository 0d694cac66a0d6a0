import { useNavigation } from '@react-navigation/native';
import { isReadyToSave } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangedDrafts } from '../../hooks/useDrafts';
import { colors } from '../../theme';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { formatDraftProgress } from '../../utils/formatTally';
import { joinDetails, matchesSearch } from '../../utils/formatText';
import { AlbumRow } from '../album/AlbumRow';
import { NoSearchResults } from '../search/NoSearchResults';
import { EmptyState, List, Pill, ScreenFooter } from '../ui';
import { SaveAllButton } from './SaveAllButton';

export function DraftList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useChangedDrafts().filter(({ serverDraft: { album } }) =>
    matchesSearch(`${album.title} ${album.artistCredit}`, searchText),
  );
  const readyAlbumIds = drafts
    .filter(({ counts }) => isReadyToSave(counts))
    .map(({ serverDraft }) => serverDraft.album.id);

  return (
    <>
      <List
        items={drafts}
        getKey={({ serverDraft }) => serverDraft.album.id}
        renderItem={({ serverDraft: { album }, counts, score }) => (
          <AlbumRow
            album={album}
            subtitle={joinDetails(
              album.artistCredit,
              t('drafts.scoreSoFar', { score: formatOptionalScore(score) }),
            )}
            trailing={
              <Pill
                label={formatDraftProgress(counts)}
                color={isReadyToSave(counts) ? colors.accent : undefined}
              />
            }
            onPress={() => navigation.navigate('Rate', { id: album.id })}
          />
        )}
        empty={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="create-outline"
              title={t('drafts.emptyTitle')}
              message={t('drafts.emptyMessage')}
            />
          )
        }
      />
      {readyAlbumIds.length > 1 && (
        <ScreenFooter>
          <SaveAllButton albumIds={readyAlbumIds} />
        </ScreenFooter>
      )}
    </>
  );
}
