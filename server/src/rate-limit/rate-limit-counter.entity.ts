import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('rate_limit_counters')
export class RateLimitCounter {
  /** An HMAC, so the table holds no email or IP address. */
  @PrimaryColumn('text')
  keyHash: string;

  @Column('integer')
  hitCount: number;

  @Column('timestamptz')
  expiresAt: Date;
}
