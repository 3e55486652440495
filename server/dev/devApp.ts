import cors from 'cors';
import express, { Router, type Express } from 'express';
import { z } from 'zod';
import { createApp } from '../src/app.js';
import { sendErrorResponse } from '../src/middleware/errorResponse.js';
import { createRequestLog } from '../src/middleware/requestLog.js';
import { SERVER_TIME_HEADER } from '../src/middleware/responseHeaders.js';
import { parseInput } from '../src/routes/framework/createRouter.js';
import type { DevRuntime } from './devRuntime.js';
import { runAllJobs } from './jobRuns.js';
import { TEST_ACCOUNTS } from './seed/accounts.js';
import { createRazorpayDevRouter } from './standIns/razorpay/devRoutes.js';

const MAX_ADVANCE_SECONDS = 10 * 366 * 24 * 3600;

const idTokenRequestSchema = z.object({ email: z.email(), name: z.string().optional() });
const clockRequestSchema = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });

function createDevRouter({ context, clock, standIns }: DevRuntime): Router {
  const router = Router();
  router.use(createRequestLog(context.logger), express.json());

  router.get('/accounts', (_request, response) => {
    response.json({ items: Object.values(TEST_ACCOUNTS) });
  });

  router.post('/id-token', async (request, response) => {
    const claims = parseInput(idTokenRequestSchema, request.body);
    response.json({ idToken: await standIns.google.issueIdToken(claims) });
  });

  router.post('/clock', async (request, response) => {
    const { advanceSeconds } = parseInput(clockRequestSchema, request.body);
    await clock.advanceBy(advanceSeconds);
    await runAllJobs(context);
    response.json({ now: clock.now() });
  });

  router.use(createRazorpayDevRouter(standIns.razorpay));
  router.use(sendErrorResponse);
  return router;
}

/** The production app, with the `/dev` routes and the CORS headers that the browser preview needs. */
export function createDevApp(runtime: DevRuntime): Express {
  const app = express();
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER, 'Content-Disposition'], maxAge: 3600 }));
  app.use('/dev', createDevRouter(runtime));
  app.use(createApp(runtime.context, runtime.config));
  return app;
}
