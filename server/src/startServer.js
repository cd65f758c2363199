import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { useBodyLimits } from './http/bodyLimits.js';
import { publishOpenApi } from './http/openApi.js';
import { requestLog } from './http/requestLog.js';
import { Database } from './platform/database.js';
import { Jobs } from './platform/jobs.js';
import { RateLimits } from './platform/rateLimits.js';
import { CLIENTS, CLOCK, LOG, SETTINGS } from './platform/tokens.js';
import { RootModule } from './root.module.js';

export async function startServer({ settings, clock, clients, log }) {
  const database = new Database(settings.databaseUrl, log);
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
  app.set('trust proxy', settings.trustedProxyHops);
  app.use(requestLog(log), helmet(), compression());
  useBodyLimits(app, settings);
  publishOpenApi(app);
  await app.listen(settings.port, settings.host);

  return {
    app,
    database,
    url: await app.getUrl(),
    async stop() {
      await app.close();
      await jobs.stop();
      await database.close();
    },
  };
}
