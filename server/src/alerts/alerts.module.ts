import { Module } from '@nestjs/common';
import { AlertRulesService } from './alert-rules.service.js';
import { AlertSettingsService } from './alert-settings.service.js';
import { AlertsController } from './alerts.controller.js';
import { InboxService } from './inbox.service.js';
import { PushDispatcher } from './push-dispatcher.js';

@Module({
  controllers: [AlertsController],
  providers: [AlertRulesService, AlertSettingsService, InboxService, PushDispatcher],
  exports: [AlertRulesService, PushDispatcher],
})
export class AlertsModule {}
