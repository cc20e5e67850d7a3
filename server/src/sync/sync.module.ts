import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { SightingsModule } from '../sightings/sightings.module.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({ imports: [AlertsModule, SightingsModule], controllers: [SyncController], providers: [SyncService] })
export class SyncModule {}
