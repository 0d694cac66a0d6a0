import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type Album, getAlbum } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SceneAssetsLoader } from '../../components/share/SceneAssetsLoader';
import { ShareComposer } from '../../components/share/ShareComposer';
import { ShareScreenFrame } from '../../components/share/ShareScreenFrame';
import { EmptyState } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getSharedRating } from '../../services/share/sharedRating';
import { getDisplayName } from '../../utils/displayName';

function RatingContent({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = getSharedRating(album, getDisplayName(useCurrentUser()));

  function openAlbum(): void {
    navigation.dispatch(StackActions.popTo('Album', { id: album.id }));
  }

  if (!rating) {
    return (
      <EmptyState
        icon="share-outline"
        title={t('share.unratedTitle')}
        message={t('share.unratedMessage')}
        action={{ label: t('duels.openAlbum'), onPress: openAlbum }}
      />
    );
  }
  return (
    <SceneAssetsLoader coverPath={album.coverUrl}>
      {(assets) => <ShareComposer rating={rating} assets={assets} />}
    </SceneAssetsLoader>
  );
}

export function ShareRatingScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const albumQuery = useApiQuery(getAlbum, { params: { id: route.params.id } });
  return (
    <ShareScreenFrame query={albumQuery}>
      {(album) => <RatingContent key={album.id} album={album} />}
    </ShareScreenFrame>
  );
}
