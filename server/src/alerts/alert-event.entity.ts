import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

/**
 * The content of an alert is read from its sighting, so a correction reaches the inbox too.
 *
 * The table has no foreign keys, whose checks triple the time of a large fan-out. Instead, `AlertRulesService`
 * creates events and deletes those of a withdrawn sighting or a deleted user under one advisory lock.
 */
@Entity('alert_events')
@Index('alert_events_inbox', ['userId', 'sentAt'])
export class AlertEvent {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id: string;

  @Column('uuid')
  userId: string;

  @Column('text')
  @Index('alert_events_sighting')
  sightingId: string;

  @Column('timestamptz')
  sentAt: Date;

  @Column('boolean', { default: false })
  isRead: boolean;
}
