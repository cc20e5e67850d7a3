import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { AlertEvent } from './alert-event.entity.js';
import type { AlertEventDto, AlertPage } from './dto/alerts.dto.js';

const INBOX_PAGE_SIZE = 50;

@Injectable()
export class InboxService {
  constructor(private readonly dataSource: DataSource) {}

  async listAlerts(userId: string, cursor?: string): Promise<AlertPage> {
    const rows = await this.dataSource.query<(Omit<AlertEventDto, 'sentAt'> & { sentAt: Date })[]>(
      `SELECT event.id, user_id AS "userId", sighting_id AS "sightingId", species_id AS "speciesId", lat, lng,
         to_char(observed_on::timestamp, 'YYYY-MM-DD') AS "observedOn", place_name AS "placeName",
         sent_at AS "sentAt", is_read AS read
       FROM alert_events AS event JOIN sightings AS sighting ON sighting.id = event.sighting_id
       WHERE user_id = $1 AND ($2::bigint IS NULL OR event.id < $2)
       ORDER BY event.id DESC LIMIT $3`,
      [userId, cursor ?? null, INBOX_PAGE_SIZE + 1],
    );
    const alerts = rows.slice(0, INBOX_PAGE_SIZE).map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
    return { alerts, nextCursor: rows.length > INBOX_PAGE_SIZE ? (alerts.at(-1)?.id ?? null) : null };
  }

  async markAlertsRead(userId: string, alertIds: string[]): Promise<void> {
    await this.dataSource.manager.update(AlertEvent, { userId, id: Any(alertIds) }, { isRead: true });
  }
}
