import { toBusinessDate } from '../utils/dates';

let offsetMs = 0;

/** @param serverTime The `X-Server-Time` header of a response that has just arrived. */
export function recordServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** The current time by the server's clock, which holds even when the phone's clock is wrong. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}

export function getToday(): string {
  return toBusinessDate(getServerTime());
}
