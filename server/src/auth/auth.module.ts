import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { API_CONFIG, type ApiConfig } from '../config/config.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { AccessTokenGuard } from './access-token.guard.js';
import { AuthController } from './auth.controller.js';
import { SessionService } from './session.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [
    RateLimitModule,
    JwtModule.registerAsync({
      inject: [API_CONFIG],
      useFactory: (config: ApiConfig) => ({
        secret: createSecretKey(config.JWT_SECRET, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [SessionService, SignInService, { provide: APP_GUARD, useClass: AccessTokenGuard }],
  exports: [SignInService],
})
export class AuthModule {}
