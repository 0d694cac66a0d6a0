import { useNavigation } from '@react-navigation/native';
import { isReadyToSave } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { useChangedDrafts } from '../../hooks/useDrafts';
import { colors } from '../../theme';
import { formatDraftProgress, getDraftProgress } from '../../utils/formatTally';
import { AlbumTile } from '../album/AlbumTile';
import { ProgressBar, Section, Shelf, Text, TextButton } from '../ui';

const MAX_TILE_COUNT = 10;

/** Renders nothing when there are no drafts. */
export function ContinueRatingShelf(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const drafts = useChangedDrafts().slice(0, MAX_TILE_COUNT);
  useAlbumPrefetch(drafts.map(({ serverDraft }) => serverDraft.album.id));
  if (drafts.length === 0) return null;

  return (
    <Section
      title={t('drafts.continueRating')}
      accessory={
        <TextButton
          label={t('drafts.seeAll')}
          onPress={() => navigation.navigate('Ratings', { id: userId, filter: 'drafts' })}
        />
      }
    >
      <Shelf>
        {drafts.map(({ serverDraft: { album }, counts }) => (
          <AlbumTile
            key={album.id}
            album={album}
            onPress={() => navigation.navigate('Rate', { id: album.id })}
          >
            <ProgressBar fraction={getDraftProgress(counts).fraction} />
            <Text variant="caption" color={isReadyToSave(counts) ? colors.accent : undefined}>
              {formatDraftProgress(counts)}
            </Text>
          </AlbumTile>
        ))}
      </Shelf>
    </Section>
  );
}
