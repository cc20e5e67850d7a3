import { type DynamicModule, Module } from '@nestjs/common';
import { AlertsModule } from '../src/alerts/alerts.module.js';
import { type AppDependencies, AppModule } from '../src/app.module.js';
import { CatalogModule } from '../src/catalog/catalog.module.js';
import { SightingsModule } from '../src/sightings/sightings.module.js';
import { DevController } from './dev.controller.js';
import type { FakeMailer } from './fake-mailer.js';
import type { FakePushSender } from './fake-push-sender.js';
import { SampleSightingsService } from './sample-sightings.service.js';

/** The application with the `/dev` routes added. */
@Module({
  imports: [AlertsModule, CatalogModule, SightingsModule],
  controllers: [DevController],
  providers: [SampleSightingsService],
})
export class DevModule {
  static register(dependencies: AppDependencies & { mailer: FakeMailer; pushSender: FakePushSender }): DynamicModule {
    return { module: DevModule, imports: [AppModule.register(dependencies)] };
  }
}
