import { Column, Entity, Index } from 'typeorm';
import { REVISION_INDEX_OPTIONS, SyncedEntity } from './synced-entity.js';

@Entity('custom_lists')
@Index('custom_lists_revision', ['userId', 'revision'], REVISION_INDEX_OPTIONS)
export class CustomList extends SyncedEntity {
  @Column('text', { nullable: true })
  name: string | null;

  @Column('text', { nullable: true })
  type: string | null;

  @Column('date', { nullable: true })
  startDate: string | null;

  @Column('date', { nullable: true })
  endDate: string | null;

  @Column('text', { nullable: true })
  siteId: string | null;

  @Column('text', { array: true, nullable: true })
  speciesIds: string[] | null;
}
