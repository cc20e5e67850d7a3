import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import type { AuthenticatedSession } from '../auth/session.service.js';
import { AlertEvent } from './alert-event.entity.js';
import type { AlertEventDto, AlertPage } from './dto/alerts.dto.js';
import type { PushDelivery } from './push-delivery.entity.js';
import { PushDispatcher } from './push-dispatcher.js';

const INBOX_PAGE_SIZE = 50;

interface InboxRow extends Omit<AlertEventDto, 'sentAt' | 'pushStatus'> {
  sentAt: Date;
  deliveryStatus: PushDelivery['status'] | null;
  hasPushToken: boolean;
}

const INBOX_SQL = `
  SELECT event.id, event.user_id AS "userId", sighting_id AS "sightingId", species_id AS "speciesId", lat, lng,
    to_char(observed_on::timestamp, 'YYYY-MM-DD') AS "observedOn", place_name AS "placeName",
    sent_at AS "sentAt", is_read AS read, delivery.status AS "deliveryStatus",
    EXISTS (SELECT FROM sessions WHERE id = $2 AND push_token IS NOT NULL) AS "hasPushToken"
  FROM alert_events AS event
    JOIN sightings AS sighting ON sighting.id = event.sighting_id
    LEFT JOIN push_deliveries AS delivery ON delivery.session_id = $2 AND delivery.alert_id = event.id
  WHERE event.user_id = $1 AND ($3::bigint IS NULL OR event.id < $3)
  ORDER BY event.id DESC LIMIT ${INBOX_PAGE_SIZE + 1}`;

@Injectable()
export class InboxService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly pushDispatcher: PushDispatcher,
  ) {}

  async listAlerts(session: AuthenticatedSession, cursor?: string): Promise<AlertPage> {
    const rows = await this.dataSource.query<InboxRow[]>(INBOX_SQL, [session.userId, session.id, cursor ?? null]);
    const alerts = rows.slice(0, INBOX_PAGE_SIZE).map((row) => this.convertRow(row));
    return { alerts, nextCursor: rows.length > INBOX_PAGE_SIZE ? (alerts.at(-1)?.id ?? null) : null };
  }

  async markAlertsRead(userId: string, alertIds: string[]): Promise<void> {
    await this.dataSource.manager.update(AlertEvent, { userId, id: Any(alertIds) }, { isRead: true });
  }

  private convertRow({ sentAt, deliveryStatus, hasPushToken, ...fields }: InboxRow): AlertEventDto {
    const isPending = hasPushToken && this.pushDispatcher.canBePending(sentAt);
    return {
      ...fields,
      sentAt: sentAt.toISOString(),
      pushStatus: deliveryStatus ?? (isPending ? 'pending' : undefined),
    };
  }
}
