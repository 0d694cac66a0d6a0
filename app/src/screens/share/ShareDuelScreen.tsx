import type { StaticScreenProps } from '@react-navigation/native';
import { type Duel, getDuel } from '@runback/core/api/duels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SceneAssetsLoader } from '../../components/share/SceneAssetsLoader';
import { ScenePreview } from '../../components/share/ScenePreview';
import { ShareImageButton } from '../../components/share/ShareImageButton';
import { ShareScreenFrame } from '../../components/share/ShareScreenFrame';
import { EmptyState } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createDuelResultScene } from '../../services/share/scenes/duelResult';
import { getDisplayName } from '../../utils/displayName';
import { isSettledDuel } from '../../utils/settledDuel';

function DuelContent({ duel }: { duel: Duel }): ReactNode {
  const { t } = useTranslation();
  const handle = getDisplayName(useCurrentUser());

  if (!isSettledDuel(duel))
    return (
      <EmptyState
        icon="flash-outline"
        title={t('share.unsettledTitle')}
        message={t('share.unsettledMessage')}
      />
    );

  const scene = createDuelResultScene(duel, handle);
  return (
    <SceneAssetsLoader coverPath={duel.album.coverUrl}>
      {(assets) => (
        <>
          <ScenePreview
            scene={scene}
            assets={assets}
            label={t('share.duelPreviewLabel', { title: duel.album.title })}
          />
          <ShareImageButton scene={scene} assets={assets} label={t('share.shareImage')} />
        </>
      )}
    </SceneAssetsLoader>
  );
}

export function ShareDuelScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const duelQuery = useApiQuery(getDuel, { params: { id: route.params.id } });
  return <ShareScreenFrame query={duelQuery}>{(duel) => <DuelContent duel={duel} />}</ShareScreenFrame>;
}
