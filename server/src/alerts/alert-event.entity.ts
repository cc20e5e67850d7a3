import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { User } from '../account/user.entity.js';
import { Sighting } from '../sightings/sighting.entity.js';

/** The content of an alert is read from its sighting, so a correction reaches the inbox too. */
@Entity('alert_events')
@Index('alert_events_inbox', ['userId', 'sentAt'])
export class AlertEvent {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  @ForeignKey(() => Sighting)
  @Index('alert_events_sighting')
  sightingId: string;

  @Column('timestamptz')
  sentAt: Date;

  @Column('boolean', { default: false })
  isRead: boolean;
}
