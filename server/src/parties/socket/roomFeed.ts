/** Schedules the broadcasts of one room on one server. */
import type { PartyEvent } from '@runback/core/api/partySocket';

export const BATCH_INTERVAL_MS = 1000;

/** Bounds the delay after a lost notification, and after a change with no event, such as a duel or a block. */
export const RESYNC_INTERVAL_MS = 15_000;

export interface RoomFeed {
  enqueueEvent: (event: PartyEvent) => void;
  close: () => void;
}

/** Reads the current state and emits it under each of `events`. It must not reject. */
type Broadcast = (events: PartyEvent[]) => Promise<{ isLarge: boolean }>;

/** Broadcasts never overlap, so clients receive states in order. Events that arrive during one share the next. */
export function createRoomFeed(broadcast: Broadcast): RoomFeed {
  const pendingEvents = new Set<PartyEvent>();
  const resyncTimer = setInterval(() => enqueueEvent('join'), RESYNC_INTERVAL_MS);
  /** Set for `BATCH_INTERVAL_MS` after each broadcast to a large room. */
  let batchTimer: NodeJS.Timeout | undefined;
  let isBroadcasting = false;
  let isClosed = false;

  function isBroadcastDue(): boolean {
    if (isClosed || isBroadcasting || pendingEvents.size === 0) return false;
    return !batchTimer || pendingEvents.has('track') || pendingEvents.has('end');
  }

  function endBatch(): void {
    batchTimer = undefined;
    void flushEvents();
  }

  async function flushEvents(): Promise<void> {
    while (isBroadcastDue()) {
      const events = [...pendingEvents];
      pendingEvents.clear();
      isBroadcasting = true;
      const { isLarge } = await broadcast(events);
      isBroadcasting = false;
      clearTimeout(batchTimer);
      batchTimer = isLarge && !isClosed ? setTimeout(endBatch, BATCH_INTERVAL_MS) : undefined;
    }
  }

  function enqueueEvent(event: PartyEvent): void {
    pendingEvents.add(event);
    void flushEvents();
  }

  return {
    enqueueEvent,
    close() {
      isClosed = true;
      clearInterval(resyncTimer);
      clearTimeout(batchTimer);
    },
  };
}
