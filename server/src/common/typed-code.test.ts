import { expect, it } from 'vitest';
import { normalizeTypedCode } from './typed-code.js';

it.each([
  'k7mp2xqa',
  'K7MP-2XQA',
  ' K7 MP 2X QA\n',
  'K7MP\u20132XQA',
  'K7MP\u00a02XQA\u200b',
  'Ｋ７ＭＰ２ＸＱＡ',
])('normalises %j', input => {
  expect(normalizeTypedCode(input)).toBe('K7MP2XQA');
});
