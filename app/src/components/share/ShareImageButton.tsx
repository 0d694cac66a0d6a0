import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { renderImage } from '../../services/share/renderImage';
import type { Scene } from '../../services/share/scene';
import type { SceneAssets } from '../../services/share/sceneAssets';
import { showErrorToast } from '../../services/toasts';
import { Button } from '../ui';

interface ShareImageButtonProps {
  scene: Scene;
  assets: SceneAssets;
  label: string;
}

/** Exports `scene` and opens the share sheet. */
export function ShareImageButton({ scene, assets, label }: ShareImageButtonProps): ReactNode {
  const { sharing } = useServices();
  const shareMutation = useMutation({
    mutationFn: async () => sharing.shareFile(await renderImage(scene, assets, sharing)),
    onError: showErrorToast,
  });
  return (
    <Button
      size="large"
      icon="share-outline"
      label={label}
      isLoading={shareMutation.isPending}
      onPress={shareMutation.mutate}
    />
  );
}
