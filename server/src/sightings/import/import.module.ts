import { type DynamicModule, Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AlertRulesService } from '../../alerts/alert-rules.service.js';
import { PushDispatcher } from '../../alerts/push-dispatcher.js';
import type { AppDependencies } from '../../app.module.js';
import { Catalog } from '../../catalog/catalog.js';
import { Clock } from '../../common/clock.js';
import { PurgeService } from '../../maintenance/purge.service.js';
import { PushSender } from '../../push/push-sender.js';
import { IngestionService } from '../ingestion.service.js';
import { ImportService } from './import.service.js';

/** Root module of the import command, which needs neither the API's secrets nor its mailer. */
@Module({ providers: [AlertRulesService, Catalog, ImportService, IngestionService, PurgeService, PushDispatcher] })
export class ImportModule {
  static register(dependencies: Pick<AppDependencies, 'dataSource' | 'pushSender' | 'clock'>): DynamicModule {
    return {
      module: ImportModule,
      providers: [
        { provide: DataSource, useValue: dependencies.dataSource },
        { provide: PushSender, useValue: dependencies.pushSender },
        { provide: Clock, useValue: dependencies.clock },
      ],
    };
  }
}
