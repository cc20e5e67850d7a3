import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../account/user.entity.js';

/** Reports of one species on one day within this distance are taken to be the same bird. */
export const SAME_BIRD_DISTANCE_KM = 2;

@Entity('sightings')
// An expression index, defined in the migration. It covers the feed's columns, so the feed never reads the table.
@Index('sightings_feed', { synchronize: false })
export class Sighting {
  @PrimaryColumn('text')
  id: string;

  @Column('text')
  speciesId: string;

  /** The species' value in `RARITY_RANKS`. */
  @Column('smallint')
  rarityRank: number;

  @Column('date')
  observedOn: string;

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lng: number;

  @Column('text')
  placeName: string;

  @Column('integer', { nullable: true })
  count: number | null;

  /** The user who shared the sighting; null for an imported one. It never leaves the server. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index('sightings_reporter', { where: 'reporter_id IS NOT NULL' })
  reporterId: string | null;

  /** The reporter's observation. It never leaves the server. */
  @Column('uuid', { nullable: true })
  observationId: string | null;
}
