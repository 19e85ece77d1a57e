import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Fleet } from '../fleets/fleet.entity.js';

/** The content-free record of a purged find, which the change feed reports as deleted. */
@Entity('find_tombstones')
@Index(['fleetId', 'revision'])
export class FindTombstone {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Fleet, { onDelete: 'CASCADE' })
  fleetId: string;

  @Column('integer')
  revision: number;
}
