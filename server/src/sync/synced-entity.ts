import { Column, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../account/user.entity.js';

/**
 * The predicate holds for every row. It keeps the planner from using the index for a look-up by id, which it
 * does for a user who is missing from the statistics, and which makes a large first upload quadratic.
 */
export const REVISION_INDEX_OPTIONS = { where: 'revision > 0' };

/** The columns common to synced records. In a tombstone, every nullable column is null. */
export abstract class SyncedEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @PrimaryColumn('uuid')
  id: string;

  /** Order of the latest write among the user's observations and lists. */
  @Column('bigint')
  revision: string;

  @Column('boolean')
  isDeleted: boolean;

  @Column('timestamptz', { nullable: true })
  createdAt: Date | null;

  @Column('timestamptz')
  updatedAt: Date;
}
