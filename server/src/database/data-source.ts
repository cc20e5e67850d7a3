import { DataSource, MigrationExecutor } from 'typeorm';
import { AlertEvent } from '../alerts/alert-event.entity.js';
import { AlertSettings } from '../alerts/alert-settings.entity.js';
import { PushDelivery } from '../alerts/push-delivery.entity.js';
import { WithdrawnAlert } from '../alerts/withdrawn-alert.entity.js';
import { User } from '../account/user.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInChallenge } from '../auth/sign-in-challenge.entity.js';
import type { DatabaseConfig } from '../config/config.js';
import { InitialSchema1799631000000 } from '../migrations/1799631000000-initial-schema.js';
import { RateLimitCounter } from '../rate-limit/rate-limit-counter.entity.js';
import { Sighting } from '../sightings/sighting.entity.js';
import { CustomList } from '../sync/custom-list.entity.js';
import { Observation } from '../sync/observation.entity.js';
import { acquireAdvisoryLock } from './advisory-locks.js';
import { createDatabaseUrlError } from './connection-errors.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming-strategy.js';

export function createDataSource(config: DatabaseConfig): DataSource {
  return new DataSource({
    type: 'postgres',
    url: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    connectTimeoutMS: 20_000,
    installExtensions: false,
    // Compiling takes longer than running any of these queries.
    extra: { options: '-c jit=off' },
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [
      AlertEvent,
      AlertSettings,
      CustomList,
      Observation,
      PushDelivery,
      RateLimitCounter,
      Session,
      Sighting,
      SignInChallenge,
      User,
      WithdrawnAlert,
    ],
    migrations: [InitialSchema1799631000000],
  });
}

export async function connectToDatabase(config: DatabaseConfig): Promise<DataSource> {
  try {
    return await createDataSource(config).initialize();
  } catch (error) {
    throw createDatabaseUrlError(error);
  }
}

/** Applies the pending migrations in one transaction and returns their names. Concurrent callers take turns. */
export function runMigrations(dataSource: DataSource): Promise<string[]> {
  return dataSource.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'migration');
    const migrations = await new MigrationExecutor(dataSource, transaction.queryRunner).executePendingMigrations();
    return migrations.map((migration) => migration.name);
  });
}

export async function assertMigrationsApplied(dataSource: DataSource): Promise<void> {
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new Error('The database at DATABASE_URL has pending migrations. Run "npm run migration:run".');
  }
}
