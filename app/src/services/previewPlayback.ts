/** The selected track preview. There is one selection, so only one preview plays at a time. */
import type { Track } from '@runback/core/api/catalogue';
import { createStore } from 'zustand/vanilla';

interface PreviewState {
  track: Track | null;
  isPlaying: boolean;
}

export const previewStore = createStore<PreviewState>(() => ({ track: null, isPlaying: false }));

/** Pauses `track` if it is playing. Otherwise selects and plays it. */
export function togglePreview(track: Track): void {
  previewStore.setState((state) => ({ track, isPlaying: state.track?.id !== track.id || !state.isPlaying }));
}

export function stopPreview(): void {
  previewStore.setState({ track: null, isPlaying: false });
}
