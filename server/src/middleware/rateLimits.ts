import { getTableName } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/client.js';
import { rateLimits } from '../db/tables/rateLimits.js';
import { RateLimitError } from '../domain/errors.js';
import type { Caller } from '../domain/users.js';

const WINDOW_SECONDS = 60;
const IPV6_PREFIX_BYTE_COUNT = 8;

/** Requests per minute. Limits per address are high because a mobile carrier shares one among many users. */
export interface RateLimitConfig {
  requestsPerAddress: number;
  guestWritesPerAddress: number;
  writesPerUser: number;
}

export type WriteLimiter = (request: Request, caller: Caller | null) => Promise<void>;

/** An IPv6 subscriber can send from any address of a /64 prefix, so the prefix is the key. */
function getAddressKey({ ip = '' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return Buffer.from(address.toByteArray()).toString('hex', 0, IPV6_PREFIX_BYTE_COUNT);
}

async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
  }
}

/** Protects one instance from overload. It counts in memory, so a read costs no database write. */
export function createRequestLimiter(config: RateLimitConfig): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: config.requestsPerAddress,
    duration: WINDOW_SECONDS,
  });
  return async (request, _response, next) => {
    await consumePoint(limiter, getAddressKey(request));
    next();
  };
}

/** Counts writes in PostgreSQL, so the limit holds across instances. */
export function createWriteLimiter(db: Database, config: RateLimitConfig): WriteLimiter {
  const createLimiter = (keyPrefix: string, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  const userLimiter = createLimiter('user', config.writesPerUser);
  const guestLimiter = createLimiter('address', config.guestWritesPerAddress);

  return (request, caller) =>
    caller
      ? consumePoint(userLimiter, caller.id)
      : consumePoint(guestLimiter, getAddressKey(request));
}
