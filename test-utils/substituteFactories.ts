import { randomUUID } from 'node:crypto';
import type { SubstituteResult } from '../src/services/apiTypes';

export function buildSubstituteResult(fields: Partial<SubstituteResult> = {}): SubstituteResult {
  return {
    id: randomUUID(),
    ingredient: 'Buttermilk',
    context: null,
    excludedIngredients: [],
    suggestions: [{ name: 'Kefir', reasoning: 'The same acidity.', ratio: '1:1' }],
    model: 'test-model',
    findId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
