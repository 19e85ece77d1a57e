import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Find } from '../finds/find.entity.js';

@Entity('media_items')
export class MediaItem {
  @PrimaryColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Find, { onDelete: 'CASCADE' })
  findId: string;

  @Column('text')
  kind: 'photo' | 'video';

  /** The upload's id and the storage prefix of its files. Null while the state is `local`. */
  @Column('uuid', { nullable: true, unique: true })
  storageKey: string | null;

  @Column('integer')
  width: number;

  @Column('integer')
  height: number;

  @Column('integer', { nullable: true })
  durationSec: number | null;

  @Column('integer')
  order: number;

  @Column('text', { default: 'local' })
  uploadState: 'local' | 'uploading' | 'uploaded';

  @Column('integer', { default: 0 })
  uploadByteSize: number;

  /** The number of bytes received, which is the total size of the fragments. */
  @Column('integer', { default: 0 })
  uploadOffset: number;

  /** The storage keys of the received byte ranges, in file order. */
  @Column('text', { array: true, default: '{}' })
  fragmentKeys: string[];

  /** When the upload was created or last received bytes. */
  @Index({ where: "upload_state = 'uploading'" })
  @Column('timestamptz', { nullable: true })
  uploadUpdatedAt: Date | null;
}
