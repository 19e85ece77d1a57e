import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Fleet } from '../fleets/fleet.entity.js';
import { User } from '../users/user.entity.js';
import type { Category, PriceUnit } from './finds.schemas.js';

@Entity('finds')
@Index(['fleetId', 'revision'], { unique: true })
@Index(['fleetId', 'lng', 'lat'], { where: 'deleted_at IS NULL' })
// Counts each member's finds without reading the table.
@Index(['fleetId', 'authorId'], { where: "status = 'published'" })
@Index(['authorId', 'createdAt'])
@Index(['deletedAt'], { where: 'deleted_at IS NOT NULL' })
export class Find {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Fleet, { onDelete: 'CASCADE' })
  fleetId: string;

  @Column('uuid')
  @ForeignKey(() => User)
  authorId: string;

  @Column('text')
  ingredient: string;

  @Column('text')
  category: Category;

  @Column('text', { nullable: true })
  supplierName: string | null;

  @Column('text', { nullable: true })
  notesQuality: string | null;

  @Column('text', { nullable: true })
  notesPrice: string | null;

  @Column('text', { nullable: true })
  notesAvailability: string | null;

  @Column('text', { nullable: true })
  notesSourcing: string | null;

  @Column('numeric', { nullable: true })
  priceAmount: string | null;

  @Column('text', { nullable: true })
  priceCurrency: string | null;

  @Column('text', { nullable: true })
  priceUnit: PriceUnit | null;

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lng: number;

  @Column('text', { nullable: true })
  placeLabel: string | null;

  @Column('boolean', { default: false })
  aiAssisted: boolean;

  @Column('text')
  status: 'pending_upload' | 'published' | 'deleted';

  /** The ingredient, supplier and notes, normalised for the logbook search. */
  @Column('text', { default: '' })
  searchText: string;

  @Column('integer')
  revision: number;

  @Column('timestamptz')
  createdAt: Date;

  @Column('timestamptz')
  updatedAt: Date;

  @Column('timestamptz', { nullable: true })
  deletedAt: Date | null;
}
