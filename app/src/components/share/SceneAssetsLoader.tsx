import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { loadCover, type SceneAssets } from '../../services/share/sceneAssets';
import { QueryView } from '../ui';
import { ShareSkeleton } from './ShareScreenFrame';

interface SceneAssetsLoaderProps {
  /** A media path from an API reply. */
  coverPath: string | null;
  children: (assets: SceneAssets) => ReactNode;
}

export function SceneAssetsLoader({ coverPath, children }: SceneAssetsLoaderProps): ReactNode {
  const { loadBrandAssets } = useServices();
  const coverUrl = useMediaUrl(coverPath);

  async function loadSceneAssets(): Promise<SceneAssets> {
    const [brandAssets, cover] = await Promise.all([
      loadBrandAssets(),
      coverUrl === null ? null : loadCover(coverUrl),
    ]);
    return { ...brandAssets, cover };
  }

  // Media files are immutable, and a decoded cover is too large to keep after the screen closes.
  const assetsQuery = useQuery({
    queryKey: ['sceneAssets', coverUrl],
    queryFn: loadSceneAssets,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  return (
    <QueryView query={assetsQuery} skeleton={<ShareSkeleton />}>
      {children}
    </QueryView>
  );
}
