import {
  Column,
  CreateDateColumn,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { Find } from '../finds/find.entity.js';
import { User } from '../users/user.entity.js';

@Entity('substitute_results')
@Index(['userId', 'createdAt'])
export class SubstituteResult {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  ingredient: string;

  @Column('text', { nullable: true })
  context: string | null;

  @Column('text', { array: true })
  excludedIngredients: string[];

  @Column('jsonb')
  suggestions: { name: string; reasoning: string; ratio: string }[];

  @Column('text')
  model: string;

  /** The find on which the user saved this result as a private note. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Find, { onDelete: 'SET NULL' })
  findId: string | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;
}
