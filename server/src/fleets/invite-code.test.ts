import { expect, it } from 'vitest';
import { generateInviteCode } from './invite-code.js';

it('generates eight characters without look-alikes', () => {
  const codes = Array.from({ length: 500 }, generateInviteCode);

  expect(codes.filter(code => !/^[A-HJKMNP-Z2-9]{8}$/.test(code))).toEqual([]);
});
