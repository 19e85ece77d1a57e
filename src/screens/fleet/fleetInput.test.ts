import { createInvitation, extractInviteCode, validateFleetName } from './fleetInput';

describe('validateFleetName', () => {
  it.each([2, 60])('accepts %d characters', length => {
    expect(validateFleetName('x'.repeat(length))).toBeUndefined();
  });

  it.each([
    [1, 'Enter a name of at least 2 characters.'],
    [61, 'That is 1 character too long.'],
  ])('rejects %d characters', (length, expected) => {
    expect(validateFleetName('x'.repeat(length))).toBe(expected);
  });
});

describe('extractInviteCode', () => {
  it('finds the code in a pasted invitation', () => {
    expect(extractInviteCode(createInvitation('North Star', 'K7MQ4XRD'))).toBe('K7MQ4XRD');
  });

  it('leaves a typed code for the server to normalise', () => {
    expect(extractInviteCode('k7mq-4xrd')).toBe('k7mq-4xrd');
  });
});
