import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import { API_CONFIG, type ApiConfig } from '../config/config.js';
import { RateLimitService } from './rate-limit.service.js';

@Module({ providers: [RateLimitService], exports: [RateLimitService] })
class RateLimitStorageModule {}

@Module({
  imports: [
    RateLimitStorageModule,
    ThrottlerModule.forRootAsync({
      imports: [RateLimitStorageModule],
      inject: [API_CONFIG, RateLimitService],
      useFactory: (config: ApiConfig, storage: RateLimitService) => ({
        storage,
        setHeaders: false,
        throttlers: [
          { name: 'general', ttl: MINUTE_MS, limit: config.REQUESTS_PER_IP_PER_MINUTE },
          { name: 'signIn', ttl: HOUR_MS, limit: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR },
        ],
      }),
    }),
  ],
  exports: [RateLimitStorageModule],
})
export class RateLimitModule {}
