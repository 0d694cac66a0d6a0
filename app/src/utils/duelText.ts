/** Display text for duel states and records. */
import type { DuelRecord, ListedDuel } from '@runback/core/api/duels';
import type { DuelEnding } from '@runback/core/duel';
import { t } from 'i18next';

/** A duel's state as one of its players sees it. */
export type DuelPhase = 'received' | 'sent' | 'myMove' | 'lockedIn' | DuelEnding;

export function getDuelPhase({ ending, state, isChallenger, myScore }: ListedDuel): DuelPhase {
  if (ending) return ending;
  if (state === 'pending') return isChallenger ? 'sent' : 'received';
  return myScore === null ? 'myMove' : 'lockedIn';
}

/** Returns "7 W · 1 D · 4 L". */
export function formatRecord(record: DuelRecord): string {
  return t('duels.record', record);
}
