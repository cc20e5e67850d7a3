import { type BeforeApplicationShutdown, Inject, Injectable, Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { describeError } from '../common/describe-error.js';
import { MINUTE_MS } from '../common/time.js';
import { PushSender } from '../push/push-sender.js';
import type { SightingInput } from '../sightings/ingestion.service.js';
import type { NewAlerts } from './alert-rules.service.js';
import type { PushDelivery } from './push-delivery.entity.js';
import { createPushPayload, type PushLanguages } from './push-payload.js';

const MAX_CONCURRENT_SEND_COUNT = 32;
/** Recipients are read shortly before they are notified, so a sign-out or a withdrawal stops a long fan-out. */
const ALERT_BATCH_SIZE = 500;
/** No send starts later than this after its alert. */
const SEND_TIMEOUT_MS = 15 * MINUTE_MS;
/** Adds the time in which the last send ends and its outcome is stored. */
const PENDING_TIMEOUT_MS = SEND_TIMEOUT_MS + MINUTE_MS;

interface Recipient extends PushLanguages {
  alertId: string;
  sentAt: Date;
  sessionId: string;
  token: string;
}

// A device that signed out offline leaves its session behind, so a token belongs to the session that set it last.
const RECIPIENTS_SQL = `
  SELECT event.id AS "alertId", event.sent_at AS "sentAt", session.id AS "sessionId", session.push_token AS token,
    session.language, session.species_name_language AS "speciesNameLanguage"
  FROM alert_events AS event JOIN sessions AS session USING (user_id)
  WHERE event.id BETWEEN $1 AND $2 AND session.push_token IS NOT NULL AND session.expires_at > $3
    AND NOT EXISTS (
      SELECT FROM sessions AS later WHERE later.push_token = session.push_token
        AND later.push_token_registered_at > session.push_token_registered_at
    )`;

// Inserts nothing when the session has ended during the send.
const STORE_OUTCOME_SQL = `
  INSERT INTO push_deliveries (session_id, alert_id, status) SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE`;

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

  /** Whether some process can still store an outcome for an alert of `sentAt`. The timeout covers a process that dies. */
  canBePending(sentAt: Date): boolean {
    return this.sender !== null && this.getAgeMs(sentAt) < PENDING_TIMEOUT_MS;
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.runningDispatches);
  }

  private async sendInOrder(sender: PushSender, newAlerts: NewAlerts[]): Promise<void> {
    for (const { sighting, firstAlertId, lastAlertId } of newAlerts) {
      for (let startId = Number(firstAlertId); startId <= Number(lastAlertId); startId += ALERT_BATCH_SIZE) {
        const endId = Math.min(startId + ALERT_BATCH_SIZE - 1, Number(lastAlertId));
        const recipients = await this.dataSource.query<Recipient[]>(RECIPIENTS_SQL, [
          startId,
          endId,
          this.clock.getNow(),
        ]);
        await this.sendBatch(sender, sighting, recipients);
      }
    }
  }

  private async sendBatch(sender: PushSender, sighting: SightingInput, recipients: Recipient[]): Promise<void> {
    const results = await Promise.allSettled(
      recipients.map((recipient) => this.limit(() => this.sendMessage(sender, sighting, recipient))),
    );
    const failures = results.filter((result) => result.status === 'rejected');
    if (failures[0]) {
      this.logger.warn(
        `${failures.length} of ${results.length} push messages failed. The first: ${describeError(failures[0].reason)}`,
      );
    }
  }

  private async sendMessage(sender: PushSender, sighting: SightingInput, recipient: Recipient): Promise<void> {
    const { alertId, sentAt, sessionId, token } = recipient;
    let status: PushDelivery['status'] = 'failed';
    try {
      if (this.getAgeMs(sentAt) >= SEND_TIMEOUT_MS) {
        throw Object.assign(new Error('The message was queued for longer than SEND_TIMEOUT_MS.'), { code: 'EXPIRED' });
      }
      await sender.send(token, createPushPayload(alertId, sighting, recipient));
      status = 'delivered';
    } finally {
      await this.dataSource.query(STORE_OUTCOME_SQL, [sessionId, alertId, status]);
    }
  }

  private getAgeMs(sentAt: Date): number {
    return this.clock.getNow().getTime() - sentAt.getTime();
  }
}
