import { type DynamicModule, type NestApplicationOptions, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { json, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import { ApiErrorFilter } from './common/api-error.filter.js';
import { ApiError } from './common/api-error.js';
import { API_CONFIG, type ApiConfig } from './config/config.js';

// Longer than the idle timeout of common proxies, which would otherwise reuse a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** A phone's HTTP cache would keep an account's alerts, and URLs with its position, on disk after sign-out. */
function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export async function createHttpApp(
  rootModule: DynamicModule,
  options: Pick<NestApplicationOptions, 'cors' | 'logger'> = {},
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    logger: ['fatal', 'error', 'warn'],
    bodyParser: false,
    abortOnError: false,
    ...options,
  });
  app.set('trust proxy', app.get<ApiConfig>(API_CONFIG).TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.use(helmet());
  app.use(forbidCaching);
  app.use('/sync', json({ limit: '20mb' }));
  app.use(json({ limit: '64kb' }));
  app.useGlobalFilters(new ApiErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: ([issue]) => {
        const path = issue?.path?.map((segment) => String(typeof segment === 'object' ? segment.key : segment));
        return new ApiError('invalid_request', `${path?.join('.') || 'request'}: ${issue?.message}`);
      },
    }),
  );
  return app;
}
