import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Config } from './config.js';
import { NotFoundError } from './domain/errors.js';
import { sendErrorResponse } from './middleware/errorResponse.js';
import { createRequestLimiter, createWriteLimiter } from './middleware/rateLimits.js';
import { createRequestLog } from './middleware/requestLog.js';
import { createDefaultHeaders } from './middleware/responseHeaders.js';
import { createRouter } from './routes/framework/createRouter.js';
import { routes } from './routes/index.js';
import type { ServiceContext } from './services/context.js';

export function createApp(context: ServiceContext, config: Config): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // A response is either `no-store` or immutable, so no client revalidates one.
  app.set('etag', false);

  app.use(createRequestLog(context.logger));
  // Listing photos are public, so pages on other origins may display them.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(createDefaultHeaders(context.clock));
  app.use(createRequestLimiter(config.rateLimits));
  app.use(createRouter(routes, context, createWriteLimiter(context.db, config.rateLimits)));
  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(sendErrorResponse);

  return app;
}
