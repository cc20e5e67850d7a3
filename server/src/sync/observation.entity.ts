import { Column, Entity, Index } from 'typeorm';
import { REVISION_INDEX_OPTIONS, SyncedEntity } from './synced-entity.js';

@Entity('observations')
@Index('observations_revision', ['userId', 'revision'], REVISION_INDEX_OPTIONS)
@Index('observations_life_list', ['userId', 'speciesId'], { where: 'species_id IS NOT NULL' })
export class Observation extends SyncedEntity {
  @Column('text', { nullable: true })
  speciesId: string | null;

  @Column('date', { nullable: true })
  observedOn: string | null;

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lng: number | null;

  @Column('text', { nullable: true })
  siteId: string | null;

  @Column('text', { nullable: true })
  placeName: string | null;

  @Column('integer', { nullable: true })
  count: number | null;

  @Column('text', { nullable: true })
  note: string | null;

  @Column('boolean', { nullable: true })
  isShared: boolean | null;
}
