import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

@Entity('daily_usage')
export class DailyUsage {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  @PrimaryColumn('text')
  feature: 'analysis' | 'substitutes';

  /** The UTC date, as YYYY-MM-DD. */
  @PrimaryColumn('date')
  usageDate: string;

  @Column('integer')
  requestCount: number;
}
