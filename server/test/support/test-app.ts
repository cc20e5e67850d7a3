import type { INestApplication } from '@nestjs/common';
import type { DataSource } from 'typeorm';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { DevModule } from '../../dev/dev.module.js';
import { loadDevelopmentConfig } from '../../dev/development-config.js';
import { FakeMailer } from '../../dev/fake-mailer.js';
import { FakePushSender } from '../../dev/fake-push-sender.js';
import { Clock } from '../../src/common/clock.js';
import { addMilliseconds } from '../../src/common/time.js';
import type { ApiConfig } from '../../src/config/config.js';
import { createHttpApp } from '../../src/create-http-app.js';
import { ApiClient } from './api-client.js';
import { NOW } from './factories.js';
import { createTemporaryDatabase, listTableNames, type TemporaryDatabase } from './temporary-database.js';

class TestClock extends Clock {
  now = new Date(NOW);

  getNow(): Date {
    return this.now;
  }

  advanceBy(milliseconds: number): void {
    this.now = addMilliseconds(this.now, milliseconds);
  }
}

class TestApp {
  readonly clock = new TestClock();
  readonly mailer = new FakeMailer();
  readonly pushSender = new FakePushSender();
  nest: INestApplication;
  dataSource: DataSource;
  api: ApiClient;
}

/** Runs the development application for one test file. Every test starts at `NOW` with empty tables. */
export function useTestApp(configOverrides: Partial<ApiConfig> = {}): TestApp {
  const app = new TestApp();
  let database: TemporaryDatabase;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    app.dataSource = database.dataSource;
    // A long token lifetime lets a test move the clock without signing in again.
    const config = { ...loadDevelopmentConfig(), ACCESS_TOKEN_TTL_SECONDS: 100_000_000, ...configOverrides };
    const { dataSource, mailer, pushSender, clock } = app;
    app.nest = await createHttpApp(DevModule.register({ config, dataSource, mailer, pushSender, clock }), {
      logger: false,
    });
    await app.nest.listen(0, '127.0.0.1');
    app.api = new ApiClient(await app.nest.getUrl());
  });

  beforeEach(async () => {
    app.clock.now = new Date(NOW);
    const tableNames = await listTableNames(app.dataSource);
    await app.dataSource.query(tableNames.map((name) => `DELETE FROM ${name}`).join(';'));
  });

  afterEach(() => {
    vi.restoreAllMocks();
  });

  afterAll(async () => {
    await app.nest.close();
    await database.drop();
  });

  return app;
}
