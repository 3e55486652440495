import express from 'express';
import type { Config } from '../../src/config.js';
import type { Endpoints } from '../../src/createContext.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createGoogleStandIn, type GoogleStandIn } from './google.js';
import { createGorushStandIn, type GorushStandIn } from './gorush.js';

export interface StandIns {
  google: GoogleStandIn;
  gorush: GorushStandIn;
  endpoints: Endpoints;
  pushGatewayUrl: string;
  close(): Promise<void>;
}

/** Serves a stand-in for each hosted service on a loopback port, for the production clients to call. */
export async function startStandIns(config: Config): Promise<StandIns> {
  const google = createGoogleStandIn(config.googleClientId);
  const gorush = createGorushStandIn();

  const app = express();
  app.use('/google', google.router);
  app.use('/gorush', gorush.router);

  const server = await startHttpServer(app, 0, '127.0.0.1');
  const baseUrl = `http://127.0.0.1:${server.port}`;
  return {
    google,
    gorush,
    pushGatewayUrl: `${baseUrl}/gorush`,
    endpoints: { googleJwksUrl: `${baseUrl}/google/certs` },
    close: server.close,
  };
}
