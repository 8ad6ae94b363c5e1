import 'reflect-metadata';

import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type * as z from 'zod';

import { AppModule } from './app.module';
import { CoreModule, type AppDependencies } from './common/core.module';
import { ErrorFilter } from './common/error.filter';
import { HttpAdapter } from './common/http-adapter';
import { createApiMiddleware, createSecurityHeaders } from './common/http-middleware';
import { createRequestLogger } from './common/request-logger';
import { createValidationException } from './common/validation';

/** Returns the app before it listens, so that an entry point can add middleware. */
export async function createApp(dependencies: AppDependencies): Promise<NestExpressApplication> {
  const { config, logger } = dependencies;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [CoreModule.register(dependencies)] },
    new HttpAdapter(),
    { bodyParser: false, logger: false, abortOnError: false },
  );
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  // API responses are never cached, so hashing them is unnecessary.
  app.set('etag', false);
  app.setGlobalPrefix('v1', { exclude: ['.well-known/:fileName'] });
  app.use(createRequestLogger(logger), createSecurityHeaders(config), compression());
  app.use('/v1', createApiMiddleware());
  app.useGlobalFilters(new ErrorFilter(logger));
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => createValidationException(issues as z.core.$ZodIssue[]),
    }),
  );
  return app;
}
