import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../account/user.entity.js';

/**
 * What remains of an alert event whose sighting was withdrawn. It still counts towards the daily limit,
 * and sharing the observation again does not repeat the alert.
 */
@Entity('withdrawn_alerts')
export class WithdrawnAlert {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @PrimaryColumn('text')
  sightingId: string;

  @Column('timestamptz')
  sentAt: Date;
}
