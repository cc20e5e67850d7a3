import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class User {
  @PrimaryColumn('uuid')
  id: string;

  @Column('text', { unique: true })
  email: string;

  /** The highest revision given to a record of this user. */
  @Column('bigint', { default: 0, transformer: { from: Number, to: (value: unknown) => value } })
  syncRevision: number;

  /** The Swedish calendar date to which `sharedCount` applies. */
  @Column('date', { nullable: true })
  sharedCountDate: string | null;

  @Column('integer', { default: 0 })
  sharedCount: number;

  @Column('timestamptz')
  createdAt: Date;
}
