import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Find } from '../finds/find.entity.js';
import { User } from '../users/user.entity.js';

@Entity('explored_entries')
@Index(['userId', 'lastOpenedAt'])
export class ExploredEntry {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Index()
  @PrimaryColumn('uuid')
  @ForeignKey(() => Find, { onDelete: 'CASCADE' })
  findId: string;

  @Column('timestamptz')
  lastOpenedAt: Date;

  /** Server time of the last write, which lets a phone fetch only the changed entries. */
  @Column('timestamptz', { default: () => 'now()' })
  updatedAt: Date;
}
