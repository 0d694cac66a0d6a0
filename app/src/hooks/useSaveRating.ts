import { type Album, getAlbum } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { decidedTracks } from '@runback/core/draft';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { getDraftBase, resolveTracks } from '../services/drafts/localDraft';
import { playSuccessHaptic } from '../services/haptics';
import { useInvalidatingMutation } from './useApiMutation';

/** Saves the album's draft as the final rating. An exceeded quota opens the Paywall and keeps the draft. */
export function useSaveRating(
  album: Album,
  onSaved: (result: SaveResult) => void,
): UseMutationResult<SaveResult, Error, void> {
  const { drafts, cache } = useAccount();

  async function saveRating(): Promise<SaveResult> {
    const base = getDraftBase(album);
    const tracks = decidedTracks(resolveTracks(base, drafts.getDraft(album.id)?.edits));
    const result = await drafts.saveDraft(
      base,
      album.duels.map(({ id }) => id),
    );
    playSuccessHaptic();

    // The cached album must have the new scores before the sync removes the draft, even if its refetch fails.
    const { state, score, isClassic } = result;
    const myRating = { state, score, isClassic, tracks, history: album.myRating?.history ?? [] };
    cache.setReply(getAlbum, { params: { id: album.id } }, { ...album, myRating });
    return result;
  }
  return useInvalidatingMutation(saveRating, { onSuccess: onSaved });
}
