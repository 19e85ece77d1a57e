import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';
import { Fleet } from './fleet.entity.js';

/** A user who once left a fleet. It spares listing former members a scan of every find and visit. */
@Entity('past_memberships')
export class PastMembership {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Fleet, { onDelete: 'CASCADE' })
  fleetId: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;
}
