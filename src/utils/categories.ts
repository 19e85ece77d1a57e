import type { components } from '../services/api.generated';

export type Category = components['schemas']['Category'];

export const CATEGORY_LABELS: Record<Category, string> = {
  produce: 'Produce',
  seafood: 'Seafood',
  meat: 'Meat',
  dairy: 'Dairy',
  bakery: 'Bakery',
  spice: 'Spice',
  pantry: 'Pantry',
  beverage: 'Beverage',
  other: 'Other',
};

// Object.keys widens the key type to string.
export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];
