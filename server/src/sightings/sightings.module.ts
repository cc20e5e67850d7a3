import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { FeedService } from './feed.service.js';
import { IngestionService } from './ingestion.service.js';
import { SharingService } from './sharing.service.js';
import { SightingsController } from './sightings.controller.js';

@Module({
  imports: [AlertsModule, CatalogModule],
  controllers: [SightingsController],
  providers: [FeedService, IngestionService, SharingService],
  exports: [IngestionService, SharingService],
})
export class SightingsModule {}
