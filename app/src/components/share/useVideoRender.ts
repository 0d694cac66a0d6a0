import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { playSuccessHaptic } from '../../services/haptics';
import type { LocalFile } from '../../services/interfaces/sharing';
import { VideoError, type VideoErrorCode } from '../../services/interfaces/videoEncoder';
import { renderVideo } from '../../services/share/renderVideo';
import type { VideoScene } from '../../services/share/scene';
import type { SceneAssets } from '../../services/share/sceneAssets';

export type RenderFailureReason = VideoErrorCode | 'unexpected';

type RenderState =
  | { status: 'idle' }
  | { status: 'rendering'; percent: number }
  | { status: 'finished'; file: LocalFile }
  | { status: 'failed'; reason: RenderFailureReason };

interface VideoRender {
  state: RenderState;
  startRender: (scene: VideoScene) => void;
  /** Cancels a render in progress, or discards the outcome of the last one. */
  resetRender: () => void;
}

/** Unmounting cancels the render. */
export function useVideoRender(assets: SceneAssets): VideoRender {
  const { videoEncoder } = useServices();
  const [state, setState] = useState<RenderState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(fraction: number): void {
    setState({ status: 'rendering', percent: Math.floor(fraction * 100) });
  }

  function startRender(scene: VideoScene): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function handleResult(file: LocalFile | null): void {
      if (!file || signal.aborted) return;
      playSuccessHaptic();
      setState({ status: 'finished', file });
    }

    function handleError(error: unknown): void {
      if (signal.aborted) return;
      console.warn('The video render failed', error);
      setState({ status: 'failed', reason: error instanceof VideoError ? error.code : 'unexpected' });
    }

    reportProgress(0);
    renderVideo({ scene, assets, encoder: videoEncoder, signal, onProgress: reportProgress }).then(
      handleResult,
      handleError,
    );
  }

  function resetRender(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startRender, resetRender };
}
