import {
  Column,
  CreateDateColumn,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { User } from '../users/user.entity.js';

export const REPORT_TOPICS = ['content', 'ai_output', 'problem'] as const;

@Entity('reports')
export class Report {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @Column('text')
  topic: (typeof REPORT_TOPICS)[number];

  /** The id of the reported find or substitute result. */
  @Column('uuid', { nullable: true })
  subjectId: string | null;

  @Column('text')
  message: string;

  /** Null until the SMTP server has accepted the message to `SUPPORT_EMAIL`. */
  @Column('timestamptz', { nullable: true })
  mailedAt: Date | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;
}
