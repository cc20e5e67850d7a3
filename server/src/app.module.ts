import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import { AccountModule } from './account/account.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { Clock } from './common/clock.js';
import { HmacService } from './common/hmac.service.js';
import { API_CONFIG, type ApiConfig } from './config/config.js';
import { HealthModule } from './health/health.module.js';
import { Mailer } from './mail/mailer.js';
import { MaintenanceModule } from './maintenance/maintenance.module.js';
import { PlacesModule } from './places/places.module.js';
import { PushSender } from './push/push-sender.js';
import { SightingsModule } from './sightings/sightings.module.js';
import { SyncModule } from './sync/sync.module.js';

/** What an entry point constructs and hands to the application. */
export interface AppDependencies {
  config: ApiConfig;
  dataSource: DataSource;
  mailer: Mailer;
  /** Null when the operator runs no push gateway. The app then polls the inbox. */
  pushSender: PushSender | null;
  clock: Clock;
}

@Module({
  imports: [
    AccountModule,
    AlertsModule,
    AuthModule,
    HealthModule,
    MaintenanceModule,
    PlacesModule,
    SightingsModule,
    SyncModule,
  ],
})
export class AppModule {
  static register({ config, dataSource, mailer, pushSender, clock }: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => dataSource.options,
          dataSourceFactory: () => Promise.resolve(dataSource),
        }),
      ],
      providers: [
        { provide: API_CONFIG, useValue: config },
        { provide: Mailer, useValue: mailer },
        { provide: PushSender, useValue: pushSender },
        { provide: Clock, useValue: clock },
        HmacService,
      ],
      exports: [API_CONFIG, Mailer, PushSender, Clock, HmacService],
    };
  }
}
