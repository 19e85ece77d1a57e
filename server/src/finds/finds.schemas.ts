import { z } from 'zod';

export const categorySchema = z
  .enum(['produce', 'seafood', 'meat', 'dairy', 'bakery', 'spice', 'pantry', 'beverage', 'other'])
  .meta({ id: 'Category' });

export const priceUnitSchema = z
  .enum(['kg', 'g', 'lb', 'litre', 'piece', 'dozen', 'bunch', 'case'])
  .meta({ id: 'PriceUnit' });

export type Category = z.infer<typeof categorySchema>;
export type PriceUnit = z.infer<typeof priceUnitSchema>;
