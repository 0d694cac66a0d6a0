/** A clock that can be moved. */
import type { Clock } from '@runback/server/services';

export interface MovableClock extends Clock {
  set(time: Date | string): void;
  advance(ms: number): void;
}

/** A running clock ticks on from wherever it is put. A stopped one moves only when told to. */
export function movableClock(mode: 'running' | 'stopped', start: Date | string = new Date()): MovableClock {
  const ticks = mode === 'running' ? Date.now : () => 0;
  let offset = new Date(start).getTime() - ticks();
  return {
    now: () => new Date(ticks() + offset),
    set: (time) => void (offset = new Date(time).getTime() - ticks()),
    advance: (ms) => void (offset += ms),
  };
}
