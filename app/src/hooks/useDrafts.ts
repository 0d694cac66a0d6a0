import orderBy from 'lodash/orderBy';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import type { LocalDraft } from '../services/drafts/localDraft';

export function useDraft(albumId: string | undefined): LocalDraft | undefined {
  return useStore(useAccount().drafts.store, (state) =>
    albumId ? state.draftsByAlbumId.get(albumId) : undefined,
  );
}

/** Returns the drafts that differ from their saved rating, most recently edited first. */
export function useChangedDrafts(): LocalDraft[] {
  const draftsByAlbumId = useStore(useAccount().drafts.store, (state) => state.draftsByAlbumId);
  return orderBy(
    [...draftsByAlbumId.values()].filter((draft) => draft.hasChanges),
    'updatedAt',
    'desc',
  );
}
