import { CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

/** A stored file whose row is gone. It stays queued until storage confirms the deletion. */
@Entity('file_deletions')
export class FileDeletion {
  @PrimaryColumn('text')
  storageKey: string;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;
}
