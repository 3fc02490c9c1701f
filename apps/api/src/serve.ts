import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAX_JSON_BYTES } from '@tsuyanote/shared';
import helmet from 'helmet';
import { pino, type Logger } from 'pino';

import { AppModule } from './app.module.ts';
import type { Settings } from './config/settings.ts';
import { Database } from './database/database.ts';
import { applyMigrations } from './database/migrations.ts';
import { ErrorReplyFilter } from './http/error-reply.filter.ts';
import { createNestLogger } from './http/nest-logger.ts';
import { logRequests } from './http/request-log.ts';
import { SERVER_TIME_HEADER, stampServerTime } from './http/server-time.ts';
import { schemaPipe } from './http/validation.ts';

/** Migrates the database, then listens. */
export async function serve(
  settings: Settings,
  log: Logger = pino(),
): Promise<NestExpressApplication> {
  await applyMigrations(settings.DATABASE_URL);

  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(settings),
    {
      bodyParser: false,
      logger: createNestLogger(log),
      abortOnError: false,
    },
  );
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(logRequests(log), stampServerTime, helmet());
  app.enableCors({
    origin: settings.ALLOWED_ORIGINS,
    exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
    maxAge: 600,
  });
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.useGlobalPipes(schemaPipe);
  app.useGlobalFilters(new ErrorReplyFilter(app.get(Database)));

  await app.listen(settings.PORT, settings.HOST);
  log.info({ url: await app.getUrl() }, 'listening');
  return app;
}
