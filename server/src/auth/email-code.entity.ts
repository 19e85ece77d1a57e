import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('email_codes')
export class EmailCode {
  @PrimaryColumn('text')
  email: string;

  @Column('text')
  codeHash: string;

  @Column('integer', { default: 0 })
  attemptCount: number;

  @Column('timestamptz')
  expiresAt: Date;
}
