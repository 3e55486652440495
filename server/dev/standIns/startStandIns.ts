import express from 'express';
import type { Config } from '../../src/config.js';
import type { Endpoints } from '../../src/createContext.js';
import type { Database } from '../../src/db/client.js';
import type { Clock } from '../../src/domain/clock.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createGoogleStandIn, type GoogleStandIn } from './google.js';
import { createGorushStandIn, type GorushStandIn } from './gorush.js';
import { createRazorpayStandIn, type RazorpayStandIn } from './razorpay/standIn.js';

export interface StandIns {
  google: GoogleStandIn;
  gorush: GorushStandIn;
  razorpay: RazorpayStandIn;
  endpoints: Endpoints;
  pushGatewayUrl: string;
  close(): Promise<void>;
}

/** Serves a stand-in for each hosted service on a loopback port, for the production clients to call. */
export async function startStandIns(config: Config, db: Database, clock: Clock): Promise<StandIns> {
  const google = createGoogleStandIn(config.googleClientId);
  const gorush = createGorushStandIn();
  const razorpay = await createRazorpayStandIn(config.razorpay, db, clock);

  const app = express();
  app.use('/google', google.router);
  app.use('/gorush', gorush.router);
  app.use('/razorpay', razorpay.router);

  const server = await startHttpServer(app, 0, '127.0.0.1');
  const baseUrl = `http://127.0.0.1:${server.port}`;
  return {
    google,
    gorush,
    razorpay,
    pushGatewayUrl: `${baseUrl}/gorush`,
    endpoints: { googleJwksUrl: `${baseUrl}/google/certs`, razorpayUrl: `${baseUrl}/razorpay` },
    close: server.close,
  };
}
