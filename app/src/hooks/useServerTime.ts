import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { serverTimeStore } from '../services/api/serverTime';

const UPDATE_INTERVAL_MS = 20_000;

/** Returns the server's time in epoch milliseconds, updated often enough for minute-precision text. */
export function useServerTime(): number {
  const offsetMs = useStore(serverTimeStore, (state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setDeviceTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return deviceTime + offsetMs;
}

/** Returns the milliseconds until `isoTime`, or 0 once it has passed. */
export function useRemainingTime(isoTime: string): number {
  return Math.max(0, Date.parse(isoTime) - useServerTime());
}
