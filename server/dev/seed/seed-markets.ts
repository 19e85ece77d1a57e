import { z } from 'zod';
import { categorySchema, priceUnitSchema } from '../../src/finds/finds.schemas.js';
import markets from './markets.json' with { type: 'json' };
import { SAMPLE_IMAGE_NAMES } from './sample-images.js';
import { MEMBER_KEYS } from './test-chefs.js';

const visitSchema = z.strictObject({
  chef: z.enum(MEMBER_KEYS),
  daysAgo: z.number(),
  note: z.string().nullable().default(null),
  outcome: z.enum(['found', 'not_found']).default('found'),
});

const findSchema = z.strictObject({
  ingredient: z.string(),
  category: categorySchema,
  chef: z.enum(MEMBER_KEYS),
  daysAgo: z.number(),
  price: z.tuple([z.string(), priceUnitSchema]).optional(),
  photos: z.array(z.enum(SAMPLE_IMAGE_NAMES)).default([]),
  quality: z.string().nullable().default(null),
  priceNote: z.string().nullable().default(null),
  availability: z.string().nullable().default(null),
  sourcing: z.string().nullable().default(null),
  visits: z.array(visitSchema).default([]),
});

const marketSchema = z.strictObject({
  placeLabel: z.string(),
  currency: z.string(),
  suppliers: z.array(
    z.strictObject({
      name: z.string(),
      lat: z.number(),
      lng: z.number(),
      finds: z.array(findSchema),
    }),
  ),
});

/** The markets are real places. Their suppliers, prices and notes are invented. */
export const SEED_FINDS = z
  .array(marketSchema)
  .parse(markets)
  .flatMap(({ suppliers, ...market }) =>
    suppliers.flatMap(({ finds, name, ...position }) =>
      finds.map(find => ({ ...market, ...position, ...find, supplierName: name })),
    ),
  );

export type SeedFind = (typeof SEED_FINDS)[number];
