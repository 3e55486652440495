import { useSyncExternalStore } from 'react';
import { getServerTime } from '../services/serverClock';

const TICK_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deadline` by the server's clock, and stops at 0. */
export function useSecondsLeft(deadline: string): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((Date.parse(deadline) - getServerTime().getTime()) / 1000))
  );
}
