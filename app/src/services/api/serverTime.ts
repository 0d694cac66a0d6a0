/** The offset of the server's clock, so that countdowns are right on a device whose clock is wrong. */
import { createStore } from 'zustand/vanilla';

/** Smaller differences are network latency, and are ignored to avoid a render after every response. */
const TOLERANCE_MS = 5000;

export const serverTimeStore = createStore(() => ({ offsetMs: 0 }));

export function recordServerTime(epochMs: number): void {
  const offsetMs = epochMs - Date.now();
  if (Math.abs(offsetMs - serverTimeStore.getState().offsetMs) > TOLERANCE_MS)
    serverTimeStore.setState({ offsetMs });
}
