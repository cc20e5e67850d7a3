import { type BeforeApplicationShutdown, Inject, Injectable, Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import type { Language } from '../common/field-schemas.js';
import { PushSender } from '../push/push-sender.js';
import type { NewAlerts } from './alert-rules.service.js';
import { createPushPayload } from './push-payload.js';

const MAX_CONCURRENT_SEND_COUNT = 32;

// A device that signed out offline leaves its session behind, so a token belongs to the session that set it last.
const DELIVERIES_SQL = `
  SELECT event.id AS "alertId", session.push_token AS token, session.language
  FROM alert_events AS event JOIN sessions AS session USING (user_id)
  WHERE event.sighting_id = $1 AND event.id BETWEEN $2 AND $3
    AND session.push_token IS NOT NULL AND session.expires_at > $4
    AND NOT EXISTS (
      SELECT FROM sessions AS later WHERE later.push_token = session.push_token
        AND later.push_token_registered_at > session.push_token_registered_at
    )`;

@Injectable()
export class PushDispatcher implements BeforeApplicationShutdown {
  private readonly logger = new Logger(PushDispatcher.name);
  private readonly limit = pLimit(MAX_CONCURRENT_SEND_COUNT);
  private readonly runningDispatches = new Set<Promise<void>>();

  constructor(
    private readonly dataSource: DataSource,
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly clock: Clock,
  ) {}

  /** Notifies every device of the recipients of committed alerts. It logs failures and never rejects. */
  async sendAlerts(newAlerts: NewAlerts[]): Promise<void> {
    if (!this.sender) return;
    const dispatch = this.sendInOrder(this.sender, newAlerts).catch((error: unknown) => {
      this.logger.error(`Reading push tokens failed: ${describeError(error)}`);
    });
    this.runningDispatches.add(dispatch);
    await dispatch;
    this.runningDispatches.delete(dispatch);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.runningDispatches);
  }

  private async sendInOrder(sender: PushSender, newAlerts: NewAlerts[]): Promise<void> {
    for (const { sighting, firstAlertId, lastAlertId } of newAlerts) {
      const deliveries = await this.dataSource.query<{ alertId: string; token: string; language: Language }[]>(
        DELIVERIES_SQL,
        [sighting.sightingId, firstAlertId, lastAlertId, this.clock.getNow()],
      );
      const results = await Promise.allSettled(
        deliveries.map(({ alertId, token, language }) =>
          this.limit(() => sender.send(token, createPushPayload(alertId, sighting, language))),
        ),
      );
      const failures = results.filter((result) => result.status === 'rejected');
      if (failures[0]) {
        this.logger.warn(
          `${failures.length} of ${results.length} push messages failed. The first: ${describeError(failures[0].reason)}`,
        );
      }
    }
  }
}
