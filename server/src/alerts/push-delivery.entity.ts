import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Session } from '../auth/session.entity.js';

/** The outcome of one push message. It is written after the send, so storing alert events does not wait for it. */
@Entity('push_deliveries')
export class PushDelivery {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Session, { onDelete: 'CASCADE' })
  sessionId: string;

  /** Has no foreign key, which would slow a withdrawal. `PurgeService` deletes the rows of deleted events. */
  @PrimaryColumn('bigint')
  alertId: string;

  @Column('text')
  status: 'delivered' | 'failed';
}
