import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../account/user.entity.js';
import type { Language } from '../common/field-schemas.js';

/** One signed-in device. */
@Entity('sessions')
export class Session {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index('sessions_user')
  userId: string;

  @Column('text', { unique: true })
  refreshTokenHash: string;

  @Column('text', { unique: true, nullable: true })
  previousRefreshTokenHash: string | null;

  @Column('text', { nullable: true })
  @Index('sessions_push_token')
  pushToken: string | null;

  @Column('timestamptz', { nullable: true })
  pushTokenRegisteredAt: Date | null;

  /** Language of the notifications sent to this device. */
  @Column('text', { default: 'sv' })
  language: Language;

  @Column('text', { default: 'sv' })
  speciesNameLanguage: Language;

  @Column('timestamptz')
  expiresAt: Date;
}
