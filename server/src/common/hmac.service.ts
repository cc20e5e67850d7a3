import { Inject, Injectable } from '@nestjs/common';
import { createHmac } from 'node:crypto';
import { API_CONFIG, type ApiConfig } from '../config/config.js';

type HmacPurpose = 'address' | 'code' | 'refresh-token' | 'refresh-token-successor' | 'rate-limit';

@Injectable()
export class HmacService {
  constructor(@Inject(API_CONFIG) private readonly config: ApiConfig) {}

  /** `purpose` keeps a digest made for one use from being valid for another. */
  computeDigest(purpose: HmacPurpose, value: string): string {
    return createHmac('sha256', this.config.HMAC_SECRET).update(`${purpose}:${value}`).digest('base64url');
  }
}
