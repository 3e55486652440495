import AsyncStorage from '@react-native-async-storage/async-storage';
import { toBusinessDate } from '../utils/dates';

const STORAGE_KEY = 'chaabi.clockOffset';

/** Latency changes the offset slightly with every response, which is not worth a write. */
const MIN_STORED_CHANGE_MS = 5000;

let offsetMs = 0;
let storedOffsetMs = 0;

/** @param serverTime The `X-Server-Time` header of a response that has just arrived. */
export function recordServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - storedOffsetMs) < MIN_STORED_CHANGE_MS) return;

  storedOffsetMs = offsetMs;
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
}

/** Loads the offset of the previous run, which holds until a response arrives. */
export async function restoreServerClock(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  storedOffsetMs = Number(storedValue) || 0;
  offsetMs = storedOffsetMs;
}

/** @param deviceTimeMs A value of `Date.now()` on this phone. */
export function toServerTime(deviceTimeMs: number): Date {
  return new Date(deviceTimeMs + offsetMs);
}

/** The current time by the server's clock, which holds even when the phone's clock is wrong. */
export function getServerTime(): Date {
  return toServerTime(Date.now());
}

export function getToday(): string {
  return toBusinessDate(getServerTime());
}
