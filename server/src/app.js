import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { parseIdParameter } from './middleware/parseIdParameter.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { requireRevalidation } from './middleware/requireRevalidation.js';
import { createCachedSender } from './middleware/responseCache.js';
import { registerRoutes } from './routes/index.js';

const MAX_JSON_BODY_SIZE = '256kb';

/** `dependencies` is `{ config, pool, mailer, jobQueue, logger }`. */
export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(requireRevalidation);
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.param(['id', 'trackId', 'userId'], parseIdParameter);
  registerRoutes(app, { ...dependencies, sendCached: createCachedSender(dependencies.pool) });
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
