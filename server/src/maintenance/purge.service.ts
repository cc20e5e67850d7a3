import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, LessThan } from 'typeorm';
import { AlertEvent } from '../alerts/alert-event.entity.js';
import { WithdrawnAlert } from '../alerts/withdrawn-alert.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInChallenge } from '../auth/sign-in-challenge.entity.js';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { addMilliseconds, DAY_MS, getSwedishDate } from '../common/time.js';
import { acquireAdvisoryLock } from '../database/advisory-locks.js';
import { RateLimitCounter } from '../rate-limit/rate-limit-counter.entity.js';
import { MAX_FEED_DAY_COUNT } from '../sightings/dto/sightings.dto.js';

const ALERT_RETENTION_DAY_COUNT = 365;

@Injectable()
export class PurgeService {
  private readonly logger = new Logger(PurgeService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async runScheduledPurge(): Promise<void> {
    try {
      await this.purgeExpiredRows();
    } catch (error) {
      this.logger.error(`Purging expired rows failed: ${describeError(error)}`);
    }
  }

  /** Deletes what has outlived its use. Observations, lists and their tombstones are never purged. */
  async purgeExpiredRows(): Promise<void> {
    const { manager } = this.dataSource;
    const now = this.clock.getNow();
    const getDaysAgo = (dayCount: number) => addMilliseconds(now, -dayCount * DAY_MS);

    await manager.delete(RateLimitCounter, { expiresAt: LessThan(now) });
    await manager.delete(Session, { expiresAt: LessThan(now) });
    await manager.delete(SignInChallenge, {
      codeExpiresAt: LessThan(getDaysAgo(1)),
      wrongAttemptsExpireAt: LessThan(now),
    });
    await manager.delete(WithdrawnAlert, { sentAt: LessThan(getDaysAgo(MAX_FEED_DAY_COUNT)) });
    await manager.delete(AlertEvent, { sentAt: LessThan(getDaysAgo(ALERT_RETENTION_DAY_COUNT)) });
    await manager.query('DELETE FROM push_deliveries WHERE NOT EXISTS (SELECT FROM alert_events WHERE id = alert_id)');
    await manager.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, 'bulkSightings');
      // A sighting stays while an inbox shows it.
      await transaction.query(
        `DELETE FROM sightings
         WHERE observed_on < $1 AND NOT EXISTS (SELECT FROM alert_events WHERE sighting_id = sightings.id)`,
        [getSwedishDate(now, 1 - MAX_FEED_DAY_COUNT)],
      );
    });
  }
}
