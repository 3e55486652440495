import { createSecretKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { StorageConfig } from './integrations/fileStorage.js';
import type { PushGatewayConfig } from './integrations/pushGateway.js';
import type { RazorpayConfig } from './integrations/razorpay/transport.js';
import type { RateLimitConfig } from './middleware/rateLimits.js';

export type Environment = Record<string, string | undefined>;

export interface Config {
  /** The address to listen on. Without it, the server listens on every interface. */
  host?: string;
  port: number;
  logLevel: string;
  /** The number of reverse proxies in front of the server, which decides the client address. */
  trustedProxyCount: number;
  databaseUrl: string;
  databasePoolSize: number;
  googleClientId: string;
  razorpay: RazorpayConfig;
  /** Encrypts owners' bank accounts and PANs. */
  payoutEncryptionKey: KeyObject;
  storage: StorageConfig;
  /** Without a gateway, notifications appear only in the app's list. */
  pushGateway?: PushGatewayConfig;
  rateLimits: RateLimitConfig;
}

export class ConfigError extends Error {}

const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Three attempts fit within the app's request timeout of 15 seconds. */
const attemptTimeoutSchema = countSchema.default(4000);

const databaseSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

const storageSchema = z.discriminatedUnion(
  'STORAGE_DRIVER',
  [
    z.object({ STORAGE_DRIVER: z.literal('disk'), STORAGE_DIRECTORY: z.string() }),
    z.object({
      STORAGE_DRIVER: z.literal('s3'),
      S3_ENDPOINT: httpUrlSchema,
      S3_REGION: z.string(),
      S3_BUCKET: z.string(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
      S3_TIMEOUT_MS: attemptTimeoutSchema,
    }),
  ],
  'expected "disk" or "s3"'
);

const environmentSchema = databaseSchema
  .extend({
    LISTEN_HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/, 'expected 0 to 9').transform(Number),
    DATABASE_POOL_SIZE: countSchema.min(5).default(10),
    GOOGLE_WEB_CLIENT_ID: z.string(),
    RAZORPAY_KEY_ID: z.string(),
    RAZORPAY_KEY_SECRET: z.string(),
    RAZORPAY_WEBHOOK_SECRET: z.string(),
    RAZORPAY_PREVIOUS_WEBHOOK_SECRET: z.string().optional(),
    RAZORPAY_TIMEOUT_MS: attemptTimeoutSchema,
    PAYOUT_ENCRYPTION_KEY: z.string().regex(/^[\da-f]{64}$/i, 'expected 64 hexadecimal digits'),
    PUSH_GATEWAY_URL: httpUrlSchema.optional(),
    PUSH_GATEWAY_TOKEN: z.string().optional(),
    PUSH_APNS_SANDBOX: z.stringbool().default(false),
    RATE_LIMIT_REQUESTS_PER_ADDRESS: countSchema.default(60_000),
    RATE_LIMIT_GUEST_WRITES_PER_ADDRESS: countSchema.default(1200),
    RATE_LIMIT_WRITES_PER_USER: countSchema.default(300),
  })
  .and(storageSchema);

/** Throws a ConfigError that names every missing or invalid variable. An empty value is missing. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(['Invalid environment variables:', ...lines].join('\n'));
}

function toStorageConfig(variables: z.output<typeof storageSchema>): StorageConfig {
  if (variables.STORAGE_DRIVER === 'disk') {
    return { driver: 'disk', directory: variables.STORAGE_DIRECTORY };
  }
  return {
    driver: 's3',
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    credentials: {
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
    timeoutMs: variables.S3_TIMEOUT_MS,
  };
}

function toPushGatewayConfig(
  variables: z.output<typeof environmentSchema>
): PushGatewayConfig | undefined {
  if (!variables.PUSH_GATEWAY_URL) return undefined;
  return {
    url: variables.PUSH_GATEWAY_URL,
    token: variables.PUSH_GATEWAY_TOKEN,
    usesApnsSandbox: variables.PUSH_APNS_SANDBOX,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.LISTEN_HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    googleClientId: variables.GOOGLE_WEB_CLIENT_ID,
    razorpay: {
      keyId: variables.RAZORPAY_KEY_ID,
      keySecret: variables.RAZORPAY_KEY_SECRET,
      webhookSecret: variables.RAZORPAY_WEBHOOK_SECRET,
      previousWebhookSecret: variables.RAZORPAY_PREVIOUS_WEBHOOK_SECRET,
      timeoutMs: variables.RAZORPAY_TIMEOUT_MS,
    },
    payoutEncryptionKey: createSecretKey(variables.PAYOUT_ENCRYPTION_KEY, 'hex'),
    storage: toStorageConfig(variables),
    pushGateway: toPushGatewayConfig(variables),
    rateLimits: {
      requestsPerAddress: variables.RATE_LIMIT_REQUESTS_PER_ADDRESS,
      guestWritesPerAddress: variables.RATE_LIMIT_GUEST_WRITES_PER_ADDRESS,
      writesPerUser: variables.RATE_LIMIT_WRITES_PER_USER,
    },
  };
}
