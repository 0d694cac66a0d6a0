import type { TrackValue } from '@runback/core/score';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../services/api/apiError';
import type { PartyChannel } from '../../services/interfaces/partyChannel';
import { showErrorToast } from '../../services/toasts';
import type { EditorRow } from '../useRatingEditor';

/** The screen already shows these conditions, or a retry resolves them. The score is safe in the draft. */
const UNREPORTED_ERROR_CODES = ['network_error', 'rate_limited', 'party_ended'];

/** Sends each value of `rows` that the room does not have yet. A failed one is sent again on the next render. */
export function useSharedScores(channel: PartyChannel | null, rows: EditorRow[]): void {
  const sentValues = useRef(new Map<string, TrackValue | 'failed'>());

  useEffect(() => {
    if (!channel) return;
    for (const { trackId, value } of rows) {
      if (sentValues.current.get(trackId) === value) continue;
      sentValues.current.set(trackId, value);
      channel
        .sendMessage('score', { trackId, value: value === undefined ? 'untouched' : value, isInDraft: true })
        .catch((error: unknown) => {
          sentValues.current.set(trackId, 'failed');
          if (!UNREPORTED_ERROR_CODES.some((code) => hasErrorCode(error, code))) showErrorToast(error);
        });
    }
  });
}
