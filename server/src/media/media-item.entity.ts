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

  /** Null until the upload is complete. */
  @Column('text', { nullable: true })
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
}
