import { CreateSchema1799500000000 } from './1799500000000-CreateSchema.js';
import { CreateGazetteer1799500000001 } from './1799500000001-CreateGazetteer.js';

export const migrations = [CreateSchema1799500000000, CreateGazetteer1799500000001];
