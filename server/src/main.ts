import { readConfig } from './config.js';
import type { Endpoints } from './createContext.js';
import { systemClock } from './domain/clock.js';
import { GOOGLE_JWKS_URL } from './integrations/googleIdentity.js';
import { RAZORPAY_API_URL } from './integrations/razorpay/client.js';
import { runEntryPoint } from './process.js';
import { runServer } from './runServer.js';

const ENDPOINTS: Endpoints = { googleJwksUrl: GOOGLE_JWKS_URL, razorpayUrl: RAZORPAY_API_URL };

await runEntryPoint(() => runServer(readConfig(process.env), ENDPOINTS, systemClock));
