import { z } from 'zod';
import type { PushPlatform } from '../domain/push.js';

/** Gorush's default limit for one request. */
export const MAX_PUSH_BATCH_SIZE = 100;

const REQUEST_TIMEOUT_MS = 30_000;
const IOS_BUNDLE_ID = 'app.chaabi';
const PLATFORM_CODES: Record<PushPlatform, number> = { ios: 1, android: 2 };

/** What APNs and FCM answer for a token that no later message can reach. */
const INVALID_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found/i;

export interface PushGatewayConfig {
  url: string;
  /** One of Gorush's `api.auth.tokens`. */
  token?: string;
  /** Development builds of the iOS app have sandbox tokens. */
  usesApnsSandbox?: boolean;
}

export interface PushMessage {
  id: string;
  pushId: string;
  platform: PushPlatform;
  title: string;
  body: string;
  /** Arrives in the app as the notification's `content.data`. */
  data: Record<string, string>;
}

interface PushResult {
  invalidPushIds: string[];
  /** The messages that a retry can still deliver. */
  failedMessageIds: string[];
  /** The number of messages for a platform that the gateway has disabled. */
  droppedCount: number;
}

export interface PushGateway {
  /** Throws if the gateway does not accept the request. */
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
}

const responseSchema = z.object({
  counts: z.int(),
  logs: z
    .array(z.object({ notif_id: z.string(), type: z.string(), error: z.string().default('') }))
    .nullish(),
});

/** Gorush masks tokens in its log, so each notification has one token and is matched by `notif_id`. */
function toGorushNotification(message: PushMessage, config: PushGatewayConfig): object {
  // With `production: false` alone, Gorush would choose by its own `ios.production`.
  const apnsEnvironment = config.usesApnsSandbox ? { development: true } : { production: true };
  const iosFields = { topic: IOS_BUNDLE_ID, sound: 'default', ...apnsEnvironment };
  return {
    notif_id: message.id,
    tokens: [message.pushId],
    platform: PLATFORM_CODES[message.platform],
    title: message.title,
    message: message.body,
    priority: 'high',
    // expo-notifications reads `content.data` from a `body` key on both platforms.
    data: { body: message.data },
    ...(message.platform === 'ios' && iosFields),
  };
}

/** Gorush answers 200 even when delivery fails, and lists the failures in `logs`. */
function toPushResult(messages: PushMessage[], responseBody: unknown): PushResult {
  const { counts, logs } = responseSchema.parse(responseBody);
  const result: PushResult = {
    invalidPushIds: [],
    failedMessageIds: [],
    droppedCount: messages.length - counts,
  };

  for (const { id, pushId } of messages) {
    const failure = logs?.find((entry) => entry.notif_id === id && entry.type === 'failed-push');
    if (!failure) continue;
    if (INVALID_TOKEN_PATTERN.test(failure.error)) result.invalidPushIds.push(pushId);
    else result.failedMessageIds.push(id);
  }
  return result;
}

export function createPushGateway(config: PushGatewayConfig): PushGateway {
  return {
    async sendMessages(messages) {
      const response = await fetch(`${config.url.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(config.token && { Authorization: `Bearer ${config.token}` }),
        },
        body: JSON.stringify({
          notifications: messages.map((message) => toGorushNotification(message, config)),
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);
      return toPushResult(messages, await response.json());
    },
  };
}
