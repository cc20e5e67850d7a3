import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { resolveServerPath } from '../src/common/server-files.js';
import { createDataSource } from '../src/database/data-source.js';
import { loadDevelopmentConfig } from './development-config.js';
import { FakeMailer } from './fake-mailer.js';

export const OPENAPI_PATH = resolveServerPath('openapi.json');

/** Preview mode constructs no provider, so no database is needed. */
export async function createOpenApiText(): Promise<string> {
  const config = loadDevelopmentConfig();
  const rootModule = AppModule.register({
    config,
    dataSource: createDataSource(config),
    mailer: new FakeMailer(),
    pushSender: null,
    clock: new SystemClock(),
  });
  const app = await NestFactory.create(rootModule, { preview: true, logger: ['error'], abortOnError: false });
  const description = new DocumentBuilder().setTitle('Blåhake API').setVersion('1.0.0').addBearerAuth().build();
  const document = SwaggerModule.createDocument(app, description, {
    operationIdFactory: (_controller, method) => method,
  });
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}
