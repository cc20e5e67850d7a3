import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../account/user.entity.js';
import type { AlertSettingsDto } from './dto/alerts.dto.js';

@Entity('alert_settings')
@Index('alert_settings_home', ['homeLat', 'homeLng'], { where: 'enabled' })
export class AlertSettings {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('boolean')
  enabled: boolean;

  @Column('text')
  level: AlertSettingsDto['level'];

  @Column('double precision', { nullable: true })
  homeLat: number | null;

  @Column('double precision', { nullable: true })
  homeLng: number | null;

  @Column('integer')
  radiusKm: number;
}
