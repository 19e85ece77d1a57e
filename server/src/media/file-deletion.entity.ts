import { CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

/** A storage prefix whose files are unused. It stays queued until storage has deleted them. */
@Entity('file_deletions')
export class FileDeletion {
  @PrimaryColumn('text')
  storageKey: string;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;
}
