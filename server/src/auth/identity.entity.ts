import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/** A social sign-in linked to a user. */
@Entity('identities')
export class Identity {
  @PrimaryColumn('text')
  provider: 'apple' | 'google';

  @PrimaryColumn('text')
  subject: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId: string;

  /** Apple's refresh token, stored only to revoke it when the account is deleted. */
  @Column('text', { nullable: true })
  refreshToken: string | null;

  /** The client id that `refreshToken` was issued to. */
  @Column('text', { nullable: true })
  clientId: string | null;
}
