import type { RequestHandler } from 'express';
import type { Clock } from '../domain/clock.js';

export const SERVER_TIME_HEADER = 'X-Server-Time';

/** The app derives countdowns and "today" from `SERVER_TIME_HEADER`, not from the phone's clock. */
export function createDefaultHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, clock.now().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}
