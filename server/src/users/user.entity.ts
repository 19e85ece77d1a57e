import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

export const THEMES = ['system', 'light', 'dark'] as const;

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** The credential that created the account, as `<provider>:<subject>`. */
  @Column('text', { unique: true })
  authSubject: string;

  /** Lower case. Null unless a sign-in code or an identity provider has verified the address. */
  @Column('text', { unique: true, nullable: true })
  email: string | null;

  @Column('text')
  displayName: string;

  /** False until the user has submitted a display name. */
  @Column('boolean', { default: false })
  isProfileComplete: boolean;

  @Column('text', { default: 'system' })
  theme: (typeof THEMES)[number];

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;
}
