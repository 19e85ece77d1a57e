import { CreateSchema1799500000000 } from './1799500000000-CreateSchema.js';

export const migrations = [CreateSchema1799500000000];
