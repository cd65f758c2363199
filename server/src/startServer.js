import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { useBodyLimits } from './http/bodyLimits.js';
import { publishOpenApi } from './http/openApi/publishOpenApi.js';
import { requestLog } from './http/requestLog.js';
import { Database } from './platform/database.js';
import { withRemedy } from './platform/databaseFaults.js';
import { CLIENTS, CLOCK, LOG, SETTINGS } from './platform/injected.js';
import { Jobs } from './platform/jobs.js';
import { requireMigrated } from './platform/migrations.js';
import { RateLimits } from './platform/rateLimits.js';
import { RootModule } from './root.module.js';

const HTTP_TIMEOUTS = {
  // Longer than a proxy's usual minute, or it would reuse closing connections.
  keepAliveTimeout: 75 * SECOND_MS,
  requestTimeout: 2 * MINUTE_MS,
};
// By then the app has stopped waiting for its answer.
const STOP_GRACE_MS = 15 * SECOND_MS;

function keepOutOfCaches(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export async function startServer({ settings, clock, clients, log }) {
  const { databaseUrl } = settings;
  const database = new Database(databaseUrl, log, { patienceMs: MINUTE_MS });
  await requireMigrated(database).catch(error => {
    throw withRemedy(error, databaseUrl);
  });
  const jobs = new Jobs(database, log);
  await jobs.start();

  const app = await NestFactory.create(
    RootModule.with([
      [SETTINGS, settings],
      [CLOCK, clock],
      [CLIENTS, clients],
      [LOG, log],
      [Database, database],
      [Jobs, jobs],
      [RateLimits, new RateLimits(database)],
    ]),
    new ExpressAdapter(),
    { logger: false, bodyParser: false, abortOnError: false },
  );
  const httpServer = Object.assign(app.getHttpServer(), HTTP_TIMEOUTS);
  app.disable('etag');
  app.set('trust proxy', settings.trustedProxyHops);
  app.use(requestLog(log), helmet(), keepOutOfCaches, compression());
  useBodyLimits(app, settings);
  publishOpenApi(app);
  await app.listen(settings.port, settings.host);

  return {
    app,
    database,
    url: await app.getUrl(),
    async stop() {
      const hangUp = () => httpServer.closeAllConnections();
      const grace = setTimeout(hangUp, STOP_GRACE_MS);
      await Promise.all([app.close(), jobs.stop()]);
      clearTimeout(grace);
      await database.close();
    },
  };
}
