import { applyDecorators, type ExecutionContext, Injectable, UseGuards } from '@nestjs/common';
import { SkipThrottle, ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import { createRateLimitError } from './rate-limit.service.js';

@Injectable()
class IpRateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(_context: ExecutionContext, detail: ThrottlerLimitDetail): never {
    throw createRateLimitError(detail.timeToBlockExpire);
  }
}

/** Applies one of the throttlers of `RateLimitModule`. Each route has its own counter. */
export function LimitPerIp(throttlerName: 'general' | 'signIn') {
  return applyDecorators(
    UseGuards(IpRateLimitGuard),
    SkipThrottle({ general: throttlerName !== 'general', signIn: throttlerName !== 'signIn' }),
  );
}
