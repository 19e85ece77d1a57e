import { expect, it } from 'vitest';
import { generateInviteCode, normalizeInviteCode } from './invite-code.js';

it('generates eight characters without look-alikes', () => {
  const codes = Array.from({ length: 500 }, generateInviteCode);

  expect(codes.filter(code => !/^[A-HJKMNP-Z2-9]{8}$/.test(code))).toEqual([]);
});

it.each([
  'k7mp2xqa',
  'K7MP-2XQA',
  ' K7 MP 2X QA\n',
  'K7MP\u20132XQA',
  'K7MP\u00a02XQA\u200b',
  'Ｋ７ＭＰ２ＸＱＡ',
])('normalises %j', input => {
  expect(normalizeInviteCode(input)).toBe('K7MP2XQA');
});
