import { setTimeout } from 'node:timers/promises';
import type { z } from 'zod';
import { UnavailableError } from '../../domain/errors.js';
import { gatewayErrorSchema, parseEntity } from './entities.js';

const MAX_ATTEMPT_COUNT = 3;
const BASE_BACKOFF_MS = 100;

export interface RazorpayConfig {
  keyId: string;
  keySecret: string;
  webhookSecret: string;
  /** For 24 hours after a rotation, Razorpay retries earlier events with the secret they had. */
  previousWebhookSecret?: string;
  /** The timeout of one HTTP attempt. */
  timeoutMs: number;
}

export interface GatewayRequest {
  path: string;
  /** A request with a body is a POST. */
  body?: object;
  headers?: Record<string, string>;
}

/** `message` is for the user. `reason` is for the log and for admins. */
export class GatewayError extends UnavailableError {
  /** @param gatewayStatus Razorpay's HTTP status, or null if no valid response arrived. */
  constructor(
    readonly gatewayStatus: number | null,
    readonly reason: string
  ) {
    super('gateway_unavailable', 'Razorpay is not available right now. Try again in a minute.');
  }
}

/** 409 means that a refund with the same idempotency key is still being processed. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof GatewayError)) return false;
  const status = error.gatewayStatus;
  return status === null || status === 409 || status === 429 || status >= 500;
}

async function fetchResponse(
  baseUrl: string,
  { keyId, keySecret, timeoutMs }: RazorpayConfig,
  { path, body, headers }: GatewayRequest
): Promise<{ status: number; text: string }> {
  try {
    const response = await fetch(`${baseUrl}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Basic ${Buffer.from(`${keyId}:${keySecret}`).toString('base64')}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new GatewayError(null, `No response from Razorpay (${String(error)})`);
  }
}

function parseResponse<Entity>(
  schema: z.ZodType<Entity>,
  { status, text }: { status: number; text: string }
): Entity {
  if (status >= 300) {
    const description = parseEntity(gatewayErrorSchema, text)?.error.description;
    throw new GatewayError(status, description ?? `Razorpay returned status ${status}`);
  }
  const entity = parseEntity(schema, text);
  if (entity === undefined) throw new GatewayError(null, 'Razorpay returned an unexpected body');
  return entity;
}

/** Retries with exponential backoff and jitter, so `request` must be safe to repeat. */
export async function sendGatewayRequest<Entity>(
  baseUrl: string,
  config: RazorpayConfig,
  schema: z.ZodType<Entity>,
  request: GatewayRequest
): Promise<Entity> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return parseResponse(schema, await fetchResponse(baseUrl, config, request));
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isRetryable(error)) throw error;
      await setTimeout(BASE_BACKOFF_MS * 2 ** (attemptCount - 1) * (0.5 + Math.random()));
    }
  }
}
