import { Column, CreateDateColumn, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';
import { Fleet } from './fleet.entity.js';

/** The primary key limits a user to one fleet. The role is derived from `Fleet.ownerId`. */
@Entity('memberships')
export class Membership {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Fleet, { onDelete: 'CASCADE' })
  fleetId: string;

  @CreateDateColumn({ type: 'timestamptz' })
  joinedAt: Date;
}
