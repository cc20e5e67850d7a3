import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { PurgeService } from './purge.service.js';

@Module({ imports: [ScheduleModule.forRoot()], providers: [PurgeService] })
export class MaintenanceModule {}
