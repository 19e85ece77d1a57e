import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Find } from '../finds/find.entity.js';
import { User } from '../users/user.entity.js';

@Entity('visits')
@Index(['findId', 'userId', 'visitDate'], { unique: true })
@Index(['userId', 'visitedAt'])
export class Visit {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Find, { onDelete: 'CASCADE' })
  findId: string;

  @Column('uuid')
  @ForeignKey(() => User)
  userId: string;

  @Column('timestamptz')
  visitedAt: Date;

  /** The phone's local calendar date at the time of the visit, as YYYY-MM-DD. */
  @Column('date')
  visitDate: string;

  @Column('text', { nullable: true })
  note: string | null;

  @Column('text', { default: 'found' })
  outcome: 'found' | 'not_found';

  /** The note, normalised for the logbook search. */
  @Column('text', { default: '' })
  searchText: string;
}
