import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { SightingsModule } from '../sightings/sightings.module.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [AuthModule, SightingsModule, AlertsModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
