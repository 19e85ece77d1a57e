import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table layout, including column order, that rate-limiter-flexible expects. */
@Entity('rate_limits')
export class RateLimitCounter {
  @PrimaryColumn('varchar', { length: 255 })
  key: string;

  @Column('integer', { default: 0 })
  points: number;

  /** Milliseconds since the Unix epoch. */
  @Column('bigint', { nullable: true })
  expire: string | null;
}
